import type { TraitName } from '@tonelle/engine/profile/corrections';
import { showToast } from '../../components/ui/toast';
import { useCorrections } from '../../state/corrections';

interface TraitChoice {
  /** The value that the member chose, or null while the trait follows the latest scan. */
  chosenValue: string | null;
  /** Saves `value` and shows `message` with an Undo button. */
  chooseValue: (value: string | null, message: string) => void;
}

export function useTraitChoice(name: TraitName): TraitChoice {
  const { overrides, setTrait } = useCorrections();
  const chosenValue = overrides[name] ?? null;
  return {
    chosenValue,
    chooseValue: (value, message) => {
      setTrait(name, value);
      showToast(message, { label: 'Undo', onPress: () => setTrait(name, chosenValue) });
    },
  };
}
