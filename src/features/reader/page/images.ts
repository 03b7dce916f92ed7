import { onCommand, sendEvent } from './appChannel';

const PRELOAD_MARGIN = '150%';
/** Without a source, a browser would draw the alt text while the image loads. */
const BLANK_IMAGE = 'data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg"/>';

/** Reserves the space of each image, and requests the image when it nears `viewport`. */
export function setUpImages(viewport: Element | Document): void {
    const images = [...document.querySelectorAll<HTMLImageElement>('img[data-source]')];
    const observer = new IntersectionObserver(requestImages, {
        root: viewport,
        rootMargin: PRELOAD_MARGIN,
    });

    for (const image of images) {
        image.style.setProperty('--width', image.getAttribute('width'));
        image.style.setProperty('--height', image.getAttribute('height'));
        image.src = BLANK_IMAGE;
        observer.observe(image);
    }

    onCommand('setImage', ({ source, dataUri }) => {
        for (const image of images.filter(({ dataset }) => dataset.source === source)) {
            if (dataUri) {
                image.src = dataUri;
                image.classList.add('loaded');
                observer.unobserve(image);
            } else {
                // The alt text shows, and the image is requested again when it next nears the viewport.
                image.removeAttribute('src');
            }
        }
    });

    onCommand('retryImages', () => {
        for (const image of images.filter(({ src }) => !src)) {
            // A new observation reports the image's current intersection.
            observer.unobserve(image);
            observer.observe(image);
        }
    });
}

function requestImages(entries: IntersectionObserverEntry[]): void {
    for (const { isIntersecting, target } of entries) {
        const source = target.getAttribute('data-source');
        if (isIntersecting && source) sendEvent({ type: 'imageRequested', source });
    }
}
