import assert from "node:assert/strict";

const valuesOf = (row) => Object.values(row?.data ?? {});

/**
 * Notes what coaches did and saw, and knows nothing of `seen` or of how the engine finds a loser. Every edit writes a
 * value that no other edit writes, so each can be traced.
 */
export function createLedger() {
  const claims = [];
  const stamps = [];

  return {
    /** `before` and `after` are the row on the author's phone, and `values` are what the edit meant to write. */
    note({ phone, key, before, after, values, generated }) {
      if (before?.updated_at === after?.updated_at && before?.device === after?.device) return;
      for (const claim of claims.filter((other) => other.key === key)) {
        const overwritten = valuesOf(before).includes(claim.value) && !valuesOf(after).includes(claim.value);
        const sawDelete = before?.deleted_at && (before.device === claim.device || phone === claim.phone);
        const revived = !claim.value && sawDelete;
        if (overwritten || revived) claim.builtUpon = true;
      }
      const author = { phone, key, device: after.device };
      if (after.deleted_at) claims.push(author);
      for (const value of values) if (!valuesOf(before).includes(value)) claims.push({ ...author, value });
      stamps.push({ base: `${key} ${before?.updated_at}`, stamp: after.updated_at, generated });
    },

    /** Edits that their author has dealt with: all of them without `values`. Restoring one makes a new claim. */
    release(phone, key, values?) {
      for (const claim of claims) {
        if (claim.phone === phone && claim.key === key && (values?.includes(claim.value) ?? true))
          claim.builtUpon = true;
      }
    },

    assertNothingLost(finalData, restorable) {
      for (const { phone, key, value, builtUpon } of claims) {
        const won = value ? Object.values(finalData[key] ?? {}).includes(value) : !finalData[key];
        const canRestore = restorable(phone, key).some((edit) =>
          value ? edit.fields.some((field) => edit.data[field] === value) : edit.deleted,
        );
        assert(won || builtUpon || canRestore, `${phone.name} lost ${value ?? "a delete"} on ${key} in silence`);
      }
    },

    assertHandBeatsGenerated() {
      for (const { base, stamp } of stamps.filter(({ generated }) => generated)) {
        const beaten = stamps.some((other) => other.base === base && other.stamp < stamp);
        assert(!beaten, `a generated write on ${base} outranks a hand edit`);
      }
    },
  };
}
