import { Sheet } from '@/components/ui/Sheet';
import type { PreparedImage } from '@/core/services/images';

import { ZoomablePicture } from './ZoomablePicture';

export function PictureSheet({ image, onClose }: { image: PreparedImage; onClose: () => void }) {
  return (
    <Sheet title="Your picture" layout="full" onClose={onClose}>
      <ZoomablePicture image={image} />
    </Sheet>
  );
}
