/** A rectangle in the pixels of the page image. */
export interface Frame {
    left: number;
    top: number;
    width: number;
    height: number;
}

export interface RecognizedLine {
    text: string;
    frame: Frame;
}

export interface RecognizedPage {
    imageUri: string;
    width: number;
    height: number;
    /** In reading order. */
    lines: RecognizedLine[];
}

export interface TextRecognizer {
    /** Runs on the device, without a connection. */
    recognizePage(photoUri: string): Promise<RecognizedPage>;
}
