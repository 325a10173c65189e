import { requestResource } from '../page/bridge';
import { createImageUrl } from '../page/imageUrl';

/** Shows the image at `url`. The app supplies those of its own server, so that they load offline. */
export async function loadImage(image: HTMLImageElement, url: string): Promise<void> {
    try {
        if (url.startsWith('/')) {
            const bytes = await requestResource({ kind: 'image', url });
            image.src = await createImageUrl(new Blob([bytes]));
        } else {
            image.src = url;
        }
        image.addEventListener('error', () => image.remove());
    } catch {
        image.remove();
    }
}
