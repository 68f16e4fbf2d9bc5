import Navigation from 'lucide-react-native/icons/navigation';

import { Button, type ButtonProps } from '@/components/ui/Button';
import type { Place } from '@/domains/location/schema';

import { useNavigate } from './useNavigate';

interface NavigateButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  place: Place;
  /** Names the destination when the place has no name of its own, such as the course's name. */
  label: string;
}

export function NavigateButton({ place, label, variant = 'tinted', size }: NavigateButtonProps) {
  const navigate = useNavigate();
  return (
    <Button
      label="Navigate"
      accessibilityLabel={`Navigate to ${place.placeName ?? label}`}
      icon={Navigation}
      variant={variant}
      size={size ?? (variant === 'onAccent' ? 'small' : 'large')}
      onPress={() => void navigate(place, label)}
    />
  );
}
