import { fitWithinSide } from './photos';

test('a large photo is scaled to 1600 on its longer side', () => {
  expect(fitWithinSide({ width: 3000, height: 4000 }, 1600)).toEqual({ width: 1200, height: 1600 });
});

test('a small photo is not enlarged', () => {
  expect(fitWithinSide({ width: 640, height: 480 }, 1600)).toEqual({ width: 640, height: 480 });
});
