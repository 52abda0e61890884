import { randomUUID } from 'node:crypto';

import { readText, writeCacheFile } from './fileSystem';
import { installNativeModule } from './installNativeModule';

/** An image file holds this as JSON. */
export interface FakeImage {
  width: number;
  height: number;
  exifOrientation?: number;
  format?: string;
}

export const unreleasedObjects = new Set<object>();

class ReleasableObject {
  constructor() {
    unreleasedObjects.add(this);
  }

  release() {
    unreleasedObjects.delete(this);
  }
}

class ImageRef extends ReleasableObject {
  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    super();
  }

  async saveAsync({ format }: { format: string }) {
    return { uri: writeCacheFile(randomUUID(), JSON.stringify({ width: this.width, height: this.height, format })) };
  }
}

class Context extends ReleasableObject {
  private targetSize: Partial<FakeImage> = {};

  constructor(private readonly uri: string) {
    super();
  }

  resize(size: Partial<FakeImage>) {
    this.targetSize = size;
    return this;
  }

  async renderAsync() {
    const image: FakeImage = JSON.parse(readText(this.uri));
    // Both platforms apply the orientation when they decode. Orientations 5 to 8 swap the sides.
    const [width, height] =
      (image.exifOrientation ?? 1) >= 5 ? [image.height, image.width] : [image.width, image.height];
    const scale = this.targetSize.width ? this.targetSize.width / width : (this.targetSize.height ?? height) / height;
    return new ImageRef(Math.round(width * scale), Math.round(height * scale));
  }
}

installNativeModule('ExpoImageManipulator', {
  Context,
  Image: ImageRef,
  manipulate: (uri: string) => new Context(uri),
});

beforeEach(() => unreleasedObjects.clear());
