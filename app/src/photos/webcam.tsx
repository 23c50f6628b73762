import type { ComponentType } from 'react';
import type { UploadFile } from '../api/client';

export interface WebcamProps {
  onPhoto: (photo: Promise<UploadFile>) => void;
}

/** A live view to take photos from, on a computer. A phone has its own camera app. */
export const Webcam: ComponentType<WebcamProps> | undefined = undefined;
