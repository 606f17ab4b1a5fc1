import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from "expo-image-picker";
import { Platform } from "react-native";
import { i18n } from "@/core/i18n";
import { toast } from "./overlay-state";

export interface Photo {
  /** For a preview. */
  uri: string;
  width: number;
  height: number;
}

/** A browser offers its camera within the file chooser. */
export const canTakePhoto = Platform.OS !== "web";

const longestSide = 2000;

/** Phones save HEIC, which the server cannot read, at sizes that a weak connection cannot carry. */
async function toJpeg({ uri, width, height }: ImagePickerAsset): Promise<Photo> {
  const editor = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide)
    editor.resize(width > height ? { width: longestSide } : { height: longestSide });
  const image = await editor.renderAsync();
  return image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
}

/** Resolves to null if the member cancels, or after telling them why there is no photo. */
export async function pickPhoto(source: "camera" | "library"): Promise<Photo | null> {
  // The system's photo chooser needs no permission.
  if (source === "camera" && !(await requestCameraPermissionsAsync()).granted) {
    toast(i18n.t("photo.cameraRefused"), { isError: true });
    return null;
  }
  try {
    const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launch({ mediaTypes: "images" })).assets?.[0];
    return asset ? await toJpeg(asset) : null;
  } catch {
    toast(i18n.t("photo.unreadable"), { isError: true });
    return null;
  }
}

/** A multipart body that holds the photo, to pass as a request's `data`. */
export async function photoFormData({ uri }: Photo, field: string = "file"): Promise<FormData> {
  const body = new FormData();
  const name = "photo.jpg";
  if (Platform.OS === "web") body.append(field, await (await fetch(uri)).blob(), name);
  // React Native's FormData reads a file from its address.
  else body.append(field, { uri, name, type: "image/jpeg" } as unknown as Blob);
  return body;
}
