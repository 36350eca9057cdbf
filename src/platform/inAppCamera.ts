export interface CameraPicture {
  uri: string;
  width: number;
  height: number;
}

export interface PictureRequest {
  /** Null cancels the request. Only the first call has an effect. */
  complete(picture: CameraPicture | null): void;
}

/** Connects `PhotoCapture`, which services call, to the viewfinder that the app renders. */
export interface InAppCamera {
  /** Resolves with null when cancelled, and when no handler is registered. */
  requestPicture(): Promise<CameraPicture | null>;
  /** Returns the function that removes the handler and cancels its pending request. */
  onPictureRequest(handler: (request: PictureRequest) => void): () => void;
}

export function createInAppCamera(): InAppCamera {
  let requestHandler: ((request: PictureRequest) => void) | undefined;
  let latestRequest: PictureRequest | undefined;
  return {
    requestPicture: () =>
      new Promise((resolve) => {
        if (!requestHandler) return resolve(null);
        latestRequest?.complete(null);
        latestRequest = { complete: resolve };
        requestHandler(latestRequest);
      }),
    onPictureRequest(handler) {
      requestHandler = handler;
      return () => {
        requestHandler = undefined;
        latestRequest?.complete(null);
      };
    },
  };
}
