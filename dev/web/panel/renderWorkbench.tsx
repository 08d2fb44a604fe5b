import './workbench.css';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';

import { Workbench } from './Workbench';

export function renderWorkbench(): void {
  void loadAsync({ Inter_400Regular, Inter_600SemiBold });
  registerRootComponent(Workbench);
}
