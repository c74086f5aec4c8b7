export function DriveClips(): null {
  return null;
}
