const MIN_DECIBELS = -55
const MAX_DECIBELS = -10
const PCM_FULL_SCALE = 32768

/** Maps dBFS onto 0 to 1 over the range of conversational speech. */
export function convertDecibelsToLevel(decibels: number): number {
  const level = (decibels - MIN_DECIBELS) / (MAX_DECIBELS - MIN_DECIBELS)
  return Math.min(1, Math.max(0, level))
}

/** Returns the RMS level of samples whose largest possible magnitude is `fullScale`. */
export function measureSampleLevel(samples: number[] | Int16Array, fullScale = 1): number {
  if (samples.length === 0) return 0
  let sumOfSquares = 0
  for (const sample of samples) sumOfSquares += sample * sample
  const rootMeanSquare = Math.sqrt(sumOfSquares / samples.length) / fullScale
  return convertDecibelsToLevel(20 * Math.log10(rootMeanSquare))
}

export function measurePcmLevel(data: ArrayBuffer): number {
  return measureSampleLevel(new Int16Array(data), PCM_FULL_SCALE)
}
