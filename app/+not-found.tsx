import { NotFoundScreen } from '@/components/ui/NotFoundScreen';

export default function NotFoundRoute() {
  return (
    <NotFoundScreen title="Page not found" message="This link doesn’t lead anywhere in Termbell." />
  );
}
