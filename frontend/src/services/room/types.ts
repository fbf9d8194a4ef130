export type RoomServices = object;
