import { measurePcmLevel } from "./audioLevel"

const measureAmplitude = (amplitude) => measurePcmLevel(Int16Array.of(amplitude, -amplitude).buffer)

it("measures digital silence as 0", () => {
  expect(measureAmplitude(0)).toBe(0)
})

it("measures an empty buffer as 0", () => {
  expect(measurePcmLevel(new ArrayBuffer(0))).toBe(0)
})

it("measures speech at -30 dBFS near the middle of the range", () => {
  expect(measureAmplitude(1036)).toBeCloseTo(0.56, 2)
})

it("measures full scale as 1", () => {
  expect(measureAmplitude(32767)).toBe(1)
})
