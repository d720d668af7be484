// Takes away what Node has and a phone lacks, so that code which leans on it fails here first.
const ITERATOR = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const LACKING = [
  [globalThis, "crypto Buffer DOMParser Worker Iterator BroadcastChannel CompressionStream DecompressionStream"],
  [Array.prototype, "toSorted toReversed toSpliced with"],
  [Array, "fromAsync"],
  [Object, "groupBy"],
  [Map, "groupBy"],
  [Set.prototype, "union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom"],
  [ITERATOR, "map filter take drop flatMap reduce toArray forEach some every find"],
  [Intl, "PluralRules RelativeTimeFormat ListFormat Segmenter DisplayNames DurationFormat Locale supportedValuesOf"],
  [Intl.DateTimeFormat.prototype, "formatRange formatRangeToParts"],
  [Intl.NumberFormat.prototype, "formatToParts formatRange formatRangeToParts"],
];

for (const [owner, names] of LACKING) for (const name of names.split(" ")) delete owner[name];
