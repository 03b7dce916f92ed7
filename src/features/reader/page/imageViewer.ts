import { clampNumber } from '../clampNumber';
import { getElement } from './elements';
import { openOverlay } from './overlays';

const TAP_ZOOM = 2.5;
const MAX_ZOOM = 5;

const enlargedImage = new Image();
let zoom = 1;

export function openImageViewer({ src, alt, naturalWidth, naturalHeight }: HTMLImageElement): void {
    zoom = 1;
    enlargedImage.src = src;
    enlargedImage.alt = alt;
    enlargedImage.style.cssText = `--aspect-ratio: ${naturalWidth / naturalHeight}`;
    openOverlay('image-viewer');
}

/** Keeps the point of the image at the viewport coordinates `x` and `y` stationary. */
function setZoom(requestedZoom: number, x: number, y: number): void {
    const oldBounds = enlargedImage.getBoundingClientRect();
    zoom = clampNumber(requestedZoom, 1, MAX_ZOOM);
    enlargedImage.style.setProperty('--zoom', String(zoom));

    const newBounds = enlargedImage.getBoundingClientRect();
    const scale = newBounds.width / oldBounds.width;
    getElement('image-viewport').scrollBy(
        newBounds.left + (x - oldBounds.left) * scale - x,
        newBounds.top + (y - oldBounds.top) * scale - y,
    );
}

function measurePinch({
    touches: [first, second],
}: TouchEvent): { span: number; x: number; y: number } | null {
    if (!first || !second) return null;
    return {
        span: Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY),
        x: (first.clientX + second.clientX) / 2,
        y: (first.clientY + second.clientY) / 2,
    };
}

/** A tap or a pinch zooms the image, and the viewport's own scrolling pans it. */
export function setUpImageViewer(): void {
    const viewport = getElement('image-viewport');
    let zoomPerPixel = 0;

    viewport.append(enlargedImage);
    enlargedImage.addEventListener('click', (event) => {
        event.preventDefault();
        setZoom(zoom > 1 ? 1 : TAP_ZOOM, event.clientX, event.clientY);
    });
    viewport.addEventListener('touchstart', (event) => {
        const pinch = measurePinch(event);
        if (pinch) zoomPerPixel = zoom / pinch.span;
    });
    viewport.addEventListener('touchmove', (event) => {
        const pinch = measurePinch(event);
        if (!pinch) return;
        event.preventDefault();
        setZoom(pinch.span * zoomPerPixel, pinch.x, pinch.y);
    });
}
