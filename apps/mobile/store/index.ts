import { configureStore } from "@reduxjs/toolkit";
import { deviceSlice } from "./slices/device";
import { recordsReducer } from "./slices/records";
import { settingsSlice } from "./slices/settings";
import { syncSlice } from "./slices/sync";

export const store = configureStore({
  reducer: {
    records: recordsReducer,
    settings: settingsSlice.reducer,
    device: deviceSlice.reducer,
    sync: syncSlice.reducer,
  },
  // Both checks walk every record on every action.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  devTools: false,
});

export type RootState = ReturnType<typeof store.getState>;
export type AppDispatch = typeof store.dispatch;
