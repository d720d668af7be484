// Takes the protocol's safeguards out one at a time, and exits 1 unless the simulation then fails.
import { readFileSync, rmSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { build } from "esbuild";

const MOST_SEEDS = 2000;
/** A rule, the file that keeps it, and the replacements that take it out. */
const REMOVALS = [
  ["1: the device breaks a tie", "api/records.ts", ["a.device !== b.device", "false"]],
  ["1: an edit outranks what it builds on", "editRow.ts", ["laterStamp(now, earliest)", "now"]],
  ["1: a generated write takes the earliest stamp", "editRow.ts", ["&& edit.generated", "&& false"]],
  [
    "2: the cursor is not a time",
    "modelServer.ts",
    ["++pushes}", '++pushes + "at" + time.now}'],
    ["sequence > since &&", '$& Date.parse(record.updatedAt) > (team.nonces[since].split("at")[1] ?? -1) &&'],
  ],
  ["3: the receipt of a push is kept", "push.ts", ["{ ...current, mark: reply.mark }", "current"]],
  ["3: records are offered again", "links.ts", ["AND unsent IS NULL", "AND false"]],
  ["4: only the stamp that was sent is cleared", "rows.ts", ["AND updated_at = given ->> 2", ""]],
  ["4: a push leaves the cursor", "push.ts", ["mark: reply.mark }", 'cursor: reply.mark + "." + current.role, $&']],
  ["5: a pull keeps the order", "batch.ts", ["compareVersions(record, local) <= 0", "!compareVersions(record, local)"]],
  [
    "5: a page commits with its cursor",
    "pull.ts",
    [
      "const isFirst",
      'await saveLink(transaction.sql, { ...current, cursor: page.cursor }); await transaction.sql.exec("COMMIT; BEGIN"); $&',
    ],
  ],
  ["6: the loser is kept", "batch.ts", ["if (loser)", "if (false)"]],
  ["12: a copied phone takes an id of its own", "renewDevice.ts", ["const former", "return; $&"]],
];

function replaceEach(path, replacements) {
  return replacements.reduce(
    (source, [from, to]) => {
      if (!source.includes(from)) throw new Error(`${path} no longer holds "${from}"`);
      return source.replace(from, to);
    },
    readFileSync(path, "utf8"),
  );
}

async function firstFailingSeed(bundle, file, replacements) {
  const load = ({ path }) => ({ loader: "ts", contents: replaceEach(path, replacements) });
  await build({
    entryPoints: [fileURLToPath(new URL("support/simulation.ts", import.meta.url))],
    outfile: fileURLToPath(bundle),
    bundle: true,
    platform: "node",
    format: "esm",
    external: ["sql.js"],
    plugins: [
      { name: "removal", setup: ({ onLoad }) => onLoad({ filter: new RegExp(`(src|test).*/${file}$`) }, load) },
    ],
  });
  const { simulate } = await import(bundle).finally(() => rmSync(bundle));
  for (let seed = 1; seed <= MOST_SEEDS; seed++) {
    const failure = await simulate(seed).catch((error) => error);
    if (failure) return `fails at seed ${seed}: ${failure.message.split("\n")[0]}`;
  }
  process.exitCode = 1;
  return `STILL PASSES ${MOST_SEEDS} seeds`;
}

for (const [index, [rule, file, ...replacements]] of REMOVALS.entries()) {
  const bundle = new URL(`../node_modules/.cache/without-rule-${index}.mjs`, import.meta.url);
  console.log(`Without rule ${rule}: ${await firstFailingSeed(bundle, file, replacements)}`);
}
