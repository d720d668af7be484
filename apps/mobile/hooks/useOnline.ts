import { useNetworkState } from "expo-network";

export function useOnline(): boolean {
  return useNetworkState().isConnected !== false;
}
