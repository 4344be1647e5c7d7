import type { Coordinates } from '@gingham/contract';
import type { ComponentType, ReactNode, Ref } from 'react';

import type { ColorScheme } from '@/theme/palette';
import type { MapCamera, MapViewport } from '@/types/map.types';

export interface MapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialCamera: MapCamera;
  colorScheme: ColorScheme;
  isAnimated: boolean;
  /** Null until location permission is granted and a position is known. */
  userPosition: Coordinates | null;
  /** The height covered by other views. The attribution stays above it. */
  bottomInset?: number;
  /** Called whenever the camera stops, whatever moved it. */
  onCameraIdle(viewport: MapViewport): void;
  /** Called when the user starts to pan or zoom. */
  onGestureStart(): void;
  onPress?(): void;
  children?: ReactNode;
}

/** The children are drawn once. To change a marker's appearance, give it a new key. */
export interface MapMarkerProps extends Coordinates {
  size: number;
  zIndex: number;
  testID: string;
  onPress(): void;
  children: ReactNode;
}

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Keeps the photos of drafts across restarts. */
export interface PhotoFileStore {
  /** Takes over a temporary JPEG and returns its size in bytes. */
  savePhoto(photoId: string, temporaryUri: string): Promise<number>;
  getPhotoUri(photoId: string): string;
  appendPhoto(formData: FormData, fieldName: string, photoId: string): void;
  deletePhotosExcept(photoIds: string[]): void;
  /** Deletes a copy that the picker made, which still has its GPS tags. */
  deleteTemporaryFile(uri: string): void;
}

export interface SharedFile {
  fileName: string;
  content: string;
  mimeType: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
}

/** The device capabilities that an entry point supplies. */
export interface Platform {
  MapView: ComponentType<MapViewProps>;
  MapMarker: ComponentType<MapMarkerProps>;
  tokenStore: TokenStore;
  photoFileStore: PhotoFileStore;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  deleteSharedFiles(): void;
  openSettings(): Promise<void>;
}

let currentPlatform: Platform | undefined;

export function setPlatform(platform: Platform): void {
  currentPlatform = platform;
}

export function getPlatform(): Platform {
  if (!currentPlatform) throw new Error('getPlatform was called before setPlatform');
  return currentPlatform;
}
