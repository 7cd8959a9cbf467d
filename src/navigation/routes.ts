import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type Routes = {
  PuzzleList: undefined;
  Editor: { listId: string };
  Preview: { listId: string };
  Unlock: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
