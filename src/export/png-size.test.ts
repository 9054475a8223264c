import { getPngSize } from "./png-size";

test.each([
  ["Letter", "landscape", 1, { width: 1320, height: 1020 }],
  ["A4", "portrait", 1, { width: 992, height: 1403 }],
  ["Tabloid", "landscape", 2, { width: 4080, height: 2640 }],
])("%s %s at scale %d is %j pixels", (paperSize, orientation, scale, expectedSize) => {
  expect(getPngSize({ paperSize, orientation }, scale)).toEqual(expectedSize);
});
