import type { ReactNode } from 'react';

import { ChoicePill } from '@/components/ui/choice-pill';
import { Row } from '@/components/ui/layout';
import { type Mod, MOD_LABELS, MODS, toggleMod } from '@/domain/garage/mods';

interface ModChecklistProps {
  mods: readonly Mod[];
  onChange: (mods: Mod[]) => void;
}

export function ModChecklist({ mods, onChange }: Readonly<ModChecklistProps>): ReactNode {
  return (
    <Row isWrapping role="group" aria-label="Mods">
      {MODS.map((mod) => (
        <ChoicePill
          key={mod}
          role="checkbox"
          label={MOD_LABELS[mod]}
          isSelected={mods.includes(mod)}
          onPress={() => onChange(toggleMod(mods, mod))}
        />
      ))}
    </Row>
  );
}
