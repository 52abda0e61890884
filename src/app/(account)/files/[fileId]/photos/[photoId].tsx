import { useLocalSearchParams } from 'expo-router';

import { FileLoader } from '@/components/FileLoader';
import { DarkThemeProvider } from '@/contexts/ThemeContext';
import { PhotoViewerScreen } from '@/screens/photoViewer/PhotoViewerScreen';

export default function PhotoViewerRoute() {
  const { fileId, photoId } = useLocalSearchParams<{ fileId: string; photoId: string }>();
  return (
    <DarkThemeProvider>
      <FileLoader fileId={fileId}>{(file) => <PhotoViewerScreen file={file} initialPhotoId={photoId} />}</FileLoader>
    </DarkThemeProvider>
  );
}
