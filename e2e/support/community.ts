import { expect, type Page } from "@playwright/test";
import { button, onboard, openFromMore, radio } from "./app";
import { newAccount, register } from "./sync";

/** From a fresh install to the Community tab, signed in. */
export async function joinCommunity(page: Page, name = "Maren Holt"): Promise<void> {
  await onboard(page);
  await openFromMore(page, "Drill library");
  await radio(page, "Community").click();
  await button(page, "Sign in or create an account").click();
  await register(page, newAccount(name));
  await expect(radio(page, "Newest")).toBeVisible();
}

const RONDO = {
  focus: "circulation",
  minPlayers: 6,
  maxPlayers: 10,
  durationMin: 15,
  diagram: { pitch: "grid", items: [{ kind: "player", side: "us", label: "1", x: 20, y: 20 }] },
};

interface OtherCoach {
  publish(drill: object): Promise<{ id: string }>;
  call(method: string, path: string): Promise<{ drills: { title: string; likes: number }[] }>;
}

/** Another coach, who talks to the server directly. */
export async function otherCoach(url: string): Promise<OtherCoach> {
  let token = "";
  async function call(method: string, path: string, body?: object) {
    const headers = { "content-type": "application/json", authorization: `Bearer ${token}` };
    const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`);
    return response.json();
  }
  token = (await call("POST", "/auth/register", newAccount("Other"))).accessToken;
  return { call, publish: (drill) => call("POST", "/drills", { ...RONDO, ...drill }) };
}
