export const MAX_ZOOM_SCALE = 6;

export type Point = { readonly x: number; readonly y: number };
export type Size = { readonly width: number; readonly height: number };

/** Scales an image about its centre, then offsets that centre from the viewport's by `x` and `y`. */
export type ZoomTransform = Point & { readonly scale: number };

/** At scale 1 the image fits within the viewport. */
export type ZoomLayout = { readonly viewport: Size; readonly image: Size };

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Limits the offset, so that the image's edges are never dragged inside the viewport. */
export function clampOffset({ scale, x, y }: ZoomTransform, { viewport, image }: ZoomLayout): ZoomTransform {
  const displayScale = scale * Math.min(viewport.width / image.width, viewport.height / image.height);
  const maxX = Math.max(0, (image.width * displayScale - viewport.width) / 2);
  const maxY = Math.max(0, (image.height * displayScale - viewport.height) / 2);
  return { scale, x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, keeping still what is under `focus`, a point in the viewport. */
export function zoomAtPoint(
  transform: ZoomTransform,
  factor: number,
  layout: ZoomLayout,
  focus?: Point,
): ZoomTransform {
  const scale = clampNumber(transform.scale * factor, 1, MAX_ZOOM_SCALE);
  const ratio = scale / transform.scale;
  const focusX = focus ? focus.x - layout.viewport.width / 2 : 0;
  const focusY = focus ? focus.y - layout.viewport.height / 2 : 0;
  return clampOffset(
    { scale, x: focusX + (transform.x - focusX) * ratio, y: focusY + (transform.y - focusY) * ratio },
    layout,
  );
}
