import { describe, expect, it } from 'vitest';

import { clampOffset, IDENTITY_TRANSFORM, MAX_ZOOM_SCALE, zoomAtPoint } from './zoom';

// The image is displayed at 400 by 600.
const LAYOUT = { viewport: { width: 400, height: 800 }, image: { width: 1200, height: 1800 } };

describe('zoomAtPoint', () => {
  it('keeps the point under the focus still', () => {
    expect(zoomAtPoint(IDENTITY_TRANSFORM, 3, LAYOUT, { x: 300, y: 350 })).toEqual({
      scale: 3,
      x: -200,
      y: 100,
    });
  });

  it('stops at the maximum scale', () => {
    expect(zoomAtPoint(IDENTITY_TRANSFORM, 100, LAYOUT).scale).toBe(MAX_ZOOM_SCALE);
  });

  it('centres the image when zoomed out fully', () => {
    expect(zoomAtPoint({ scale: 3, x: 200, y: 100 }, 0.1, LAYOUT)).toEqual(IDENTITY_TRANSFORM);
  });
});

describe('clampOffset', () => {
  it('stops at the edges of the image', () => {
    expect(clampOffset({ scale: 2, x: 999, y: -999 }, LAYOUT)).toEqual({ scale: 2, x: 200, y: -200 });
  });
});
