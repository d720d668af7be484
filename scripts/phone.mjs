// The API and Expo's dev server, with the app pointed at this computer's address on the local network.
import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";

const port = process.env.PORT ?? "4000";
const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === "IPv4" && !internal);
const address = process.env.HOST ?? lan?.address ?? "127.0.0.1";
const serverUrl = `http://${address}:${port}`;
console.log(`The app will use ${serverUrl}. Keep the phone on the same network.`);

const start = (args, folder, env) =>
  spawn(process.execPath, args, {
    cwd: new URL(folder, import.meta.url),
    stdio: "inherit",
    env: { ...process.env, ...env },
  });

const metroOptions = ["--port", process.env.METRO_PORT ?? "8081", ...(address === "127.0.0.1" ? ["--localhost"] : [])];
const children = [
  start(["--import", "tsx", "apps/api/src/server.ts"], "..", { HOST: address, PORT: port }),
  start(["../../node_modules/expo/bin/cli", "start", ...metroOptions], "../apps/mobile", {
    // On a computer with several networks, Expo might otherwise name another than the API's.
    REACT_NATIVE_PACKAGER_HOSTNAME: address,
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_NO_TELEMETRY: "1",
  }),
];
const stopAll = () => {
  for (const child of children) child.kill();
};
for (const child of children) child.on("exit", stopAll);
process.on("SIGTERM", stopAll);
