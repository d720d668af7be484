import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { NotifierPermission } from "@/services/notifierTypes";

interface DeviceState {
  /** Milliseconds since the epoch, renewed each minute. */
  now: number;
  premium: boolean;
  notifications: NotifierPermission;
}

/** What the device's own services report. None of it is stored from here. */
export const deviceSlice = createSlice({
  name: "device",
  initialState: (): DeviceState => ({ now: Date.now(), premium: false, notifications: "undetermined" }),
  reducers: {
    deviceChanged: (state, { payload }: PayloadAction<Partial<DeviceState>>) => ({ ...state, ...payload }),
  },
});

export const { deviceChanged } = deviceSlice.actions;
