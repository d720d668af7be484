import { advance, type Game, isBetter, newGame, type Side, winnerOf } from "@coach/domain/tableFootball";
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { usePreference } from "@/hooks/usePreference";

interface TableFootball {
  game: Game;
  phase: "ready" | "playing" | "paused" | "over";
  winner?: Side;
  best?: Game["score"];
  /** From -1 (left) to 1. */
  steer(push: number): void;
  /** Plays, pauses or begins again. */
  toggle(): void;
}

export function useTableFootball(): TableFootball {
  const [game, setGame] = useState(() => newGame(Math.random));
  const [mode, setMode] = useState<"ready" | "playing" | "paused">("ready");
  const [best, setBest] = usePreference<Game["score"] | undefined>("game.best", undefined);
  const push = useRef(0);
  const focused = useIsFocused();
  const winner = winnerOf(game);
  const phase = winner ? "over" : mode;

  useEffect(() => {
    if (phase !== "playing") return;
    if (!focused) return setMode("paused");
    let last = Date.now();
    let frame = requestAnimationFrame(function tick() {
      const seconds = (Date.now() - last) / 1000;
      last = Date.now();
      setGame((current) => advance(current, push.current, seconds, Math.random));
      frame = requestAnimationFrame(tick);
    });
    const leaving = AppState.addEventListener("change", (status) => status !== "active" && setMode("paused"));
    return () => {
      cancelAnimationFrame(frame);
      leaving.remove();
    };
  }, [phase, focused]);

  useEffect(() => {
    if (winner && isBetter(game.score, best)) setBest(game.score);
  }, [winner, best, game.score, setBest]);

  return {
    game,
    phase,
    winner,
    best,
    steer(to) {
      push.current = to;
    },
    toggle() {
      if (winner) setGame(newGame(Math.random));
      setMode(phase === "playing" ? "paused" : "playing");
    },
  };
}
