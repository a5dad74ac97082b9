import { ApiError } from '../http/api-error.ts';

export const MAX_IMAGE_MEGABYTES = 25;
export const MAX_IMAGE_MEGAPIXELS = 100;

const MESSAGES = {
  image_too_large: {
    ja: `ファイルが大きすぎます。${MAX_IMAGE_MEGABYTES} MB以下に縮小してからアップロードしてください。`,
    en: `This file is too large. Reduce it to ${MAX_IMAGE_MEGABYTES} MB or less and upload it again.`,
  },
  image_too_many_pixels: {
    ja: `画像の画素数が多すぎます。${MAX_IMAGE_MEGAPIXELS}メガピクセル以下に縮小してからアップロードしてください。`,
    en: `This image has too many pixels. Reduce it to ${MAX_IMAGE_MEGAPIXELS} megapixels or less and upload it again.`,
  },
  unsupported_image: {
    ja: 'このファイルは読み込めません。JPEG・PNG・WebPのいずれかで保存し直してください。iPhoneの写真（HEIC）はJPEGで書き出してください。',
    en: 'This file cannot be read. Save it again as JPEG, PNG or WebP. Export an iPhone photo (HEIC) as JPEG.',
  },
  frame_not_png: {
    ja: 'フレームは、背景を透明にしたPNGで保存してください。',
    en: 'Save the frame as a PNG with a transparent background.',
  },
  frame_aspect_ratio: {
    ja: 'フレームの縦横比は、縦向きなら3:4（1536×2048）、横向きなら4:3（2048×1536）にしてください。',
    en: 'Make the frame 3:4 (1536×2048) for portrait or 4:3 (2048×1536) for landscape.',
  },
  frame_not_transparent: {
    ja: '写真が入る部分が透明になっていません。その部分を透明にして、PNGで保存し直してください。',
    en: 'This frame would hide the photo. Make the area for the photo transparent and save it again as PNG.',
  },
};

export function createImageError(code: keyof typeof MESSAGES): ApiError {
  const message = MESSAGES[code];
  return new ApiError(code === 'image_too_large' ? 413 : 422, code, message, { fieldErrors: { file: message } });
}
