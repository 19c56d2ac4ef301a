import { useEffect, useState } from "react";

import type { Photo } from "@/services/photos/PhotoService";
import { useServices } from "@/services/ServicesProvider";

/** State for a photo whose file is deleted when it is replaced or its screen closes. */
export function useTemporaryPhoto<Value extends Photo>(): [
  Value | null,
  (photo: Value | null) => void,
] {
  const { photos } = useServices();
  const [photo, setPhoto] = useState<Value | null>(null);
  useEffect(() => (photo ? () => photos.deletePhoto(photo) : undefined), [photos, photo]);
  return [photo, (nextPhoto) => setPhoto(nextPhoto)];
}
