import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import type { ImageSource, PickImageResult } from '@/core/services/images';

/** Full quality: compression would blur small text before it is recognized. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

/** Only the camera needs a permission. The system's other pickers run outside the app. */
const PICKERS: Record<ImageSource, () => Promise<{ assets: { uri: string }[] | null }>> = {
  camera: () => ImagePicker.launchCameraAsync(PICKER_OPTIONS),
  library: () => ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS),
  file: () => getDocumentAsync({ type: 'image/*' }),
};

/** Android 9 and earlier also prompt for storage as the camera opens, and reject on a refusal. */
function isPermissionError(error: unknown) {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

export async function pickImage(source: ImageSource): Promise<PickImageResult> {
  try {
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const uri = (await PICKERS[source]()).assets?.[0]?.uri;
    return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
  } catch (error) {
    return { status: isPermissionError(error) ? 'denied' : 'unavailable' };
  }
}

export async function takePendingImage() {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
}
