export type FileType = 'home' | 'vehicle';
export type FileStatus = 'draft' | 'uploading' | 'ready' | 'sealing' | 'sealed' | 'failed';
export type ItemState = 'todo' | 'done' | 'skipped';
export type Condition = 'good' | 'worn' | 'damaged';
export type Product = 'home' | 'vehicle' | 'pack3';
export type Store = 'app_store' | 'google_play';
export interface Location {
  lat: number;
  lng: number;
  accuracyM: number | null;
}
export interface User {
  id: string;
  email: string;
  createdAt: string;
  locationDefault: 'ask' | 'on' | 'off';
}
