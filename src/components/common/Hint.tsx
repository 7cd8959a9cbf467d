import { Text } from './Text';

export function Hint({ children }: { children: string }) {
  return (
    <Text variant="small" color="muted" centred>
      {children}
    </Text>
  );
}
