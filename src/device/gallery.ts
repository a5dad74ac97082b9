import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

export type GalleryCapability = {
  /** Prompts where the system requires it. Resolves to whether the app may add images. */
  requestWritePermission: () => Promise<boolean>;
  /** Copies a local image into the photo library. `fileUri` must have a file extension. */
  saveImage: (fileUri: string) => Promise<void>;
};

/** From Android 11, an app adds its own images to MediaStore without a permission. */
const ANDROID_SCOPED_STORAGE_API_LEVEL = 30;
const IS_WRITE_ONLY = true;

export const nativeGallery: GalleryCapability = {
  async requestWritePermission() {
    if (Platform.OS === 'android' && Platform.Version >= ANDROID_SCOPED_STORAGE_API_LEVEL) {
      return true;
    }
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY);
    return granted;
  },

  async saveImage(fileUri) {
    await Asset.create(fileUri);
  },
};
