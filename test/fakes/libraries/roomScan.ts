/** The in-app RoomPlan module on an iPhone with LiDAR, where the user cancels. */
export default {
  isSupported: jest.fn(() => true),
  captureRoom: jest.fn(async (): Promise<string | null> => null),
};
