import { Image, View } from 'react-native';

import { createStyles } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { PreparedImage } from '@/core/services/images';
import type { TextBox } from '@/core/services/textRecognizer';
import { RADII, SPACING } from '@/tokens/layout';

const ASPECT_RATIO = 2.4;
const MARGIN_FACTOR = 1.25;

/** The part of the picture around `box` that fills the frame, inside the picture where it fits. */
function getVisibleBox(box: TextBox, image: PreparedImage): TextBox {
  const width = MARGIN_FACTOR * Math.max(box.width, box.height * ASPECT_RATIO);
  const height = width / ASPECT_RATIO;
  const getStart = (center: number, length: number, imageLength: number) =>
    length > imageLength
      ? (imageLength - length) / 2
      : Math.max(0, Math.min(center - length / 2, imageLength - length));
  return {
    left: getStart(box.left + box.width / 2, width, image.width),
    top: getStart(box.top + box.height / 2, height, image.height),
    width,
    height,
  };
}

function getPositionStyle({ left, top, width, height }: TextBox, visible: TextBox) {
  return {
    position: 'absolute',
    left: `${(100 * (left - visible.left)) / visible.width}%`,
    top: `${(100 * (top - visible.top)) / visible.height}%`,
    width: `${(100 * width) / visible.width}%`,
    height: `${(100 * height) / visible.height}%`,
  } as const;
}

interface PictureCropProps {
  image: PreparedImage;
  box: TextBox;
  onPress: () => void;
}

/** The outlined cell that a draft was read from. */
export function PictureCrop({ image, box, onPress }: PictureCropProps) {
  const styles = useStyles();
  const visible = getVisibleBox(box, image);
  return (
    <Touchable label="Show the whole picture" onPress={onPress} style={styles.frame}>
      <Image
        aria-hidden
        source={{ uri: image.uri }}
        style={getPositionStyle({ left: 0, top: 0, ...image }, visible)}
      />
      <View style={[styles.outline, getPositionStyle(box, visible)]} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  frame: {
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  outline: {
    borderRadius: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.accentFill,
  },
}));
