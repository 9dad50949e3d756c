export function DesignRequestScreen() {
  return null;
}
