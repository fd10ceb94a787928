export function formatPhotoCount(photoCount: number): string {
  return photoCount === 1 ? '1 photo' : `${photoCount} photos`;
}
