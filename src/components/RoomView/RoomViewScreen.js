export function RoomViewScreen() {
  return null;
}
