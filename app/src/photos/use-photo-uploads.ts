import { uploadPhoto } from '@toyback/core/photos/routes';
import { useRef, useState } from 'react';
import { call, type UploadFile } from '../api/client';

export interface PhotoUploads {
  photoIds: string[];
  /** Taken, and not stored yet. They are kept after a failure, for `retry`. */
  unsent: number;
  busy: boolean;
  error: unknown;
  add(getFiles: () => Promise<UploadFile[]>): Promise<void>;
  retry(): Promise<void>;
  discardUnsent(): void;
  remove(id: string): void;
}

/** Stores each photo as soon as it is taken, so that saving the form is quick. */
export function usePhotoUploads(photoIds: string[], onChange: (photoIds: string[]) => void): PhotoUploads {
  const [unsent, setUnsent] = useState<UploadFile[]>([]);
  const [running, setRunning] = useState(0);
  const [error, setError] = useState<unknown>();
  const latest = useRef(photoIds);
  latest.current = photoIds;

  function change(next: string[]): void {
    latest.current = next;
    onChange(next);
  }

  async function add(getFiles: () => Promise<UploadFile[]>): Promise<void> {
    setError(undefined);
    setRunning((count) => count + 1);
    try {
      const files = await getFiles();
      setUnsent((before) => [...new Set([...before, ...files])]);
      for (const file of files) {
        const { id } = await call(uploadPhoto, { file });
        change([...latest.current, id]);
        setUnsent((before) => before.filter((other) => other !== file));
      }
    } catch (failure) {
      setError(failure);
    } finally {
      setRunning((count) => count - 1);
    }
  }

  return {
    photoIds,
    unsent: unsent.length,
    busy: running > 0,
    error,
    add,
    retry: () => add(async () => unsent),
    discardUnsent() {
      setUnsent([]);
      setError(undefined);
    },
    remove: (id) => change(latest.current.filter((other) => other !== id)),
  };
}
