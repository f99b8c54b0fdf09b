import { filterGoalsForAge } from '@tonelle/engine/members/age-rules';
import { useState, type ReactNode } from 'react';
import {
  AgeBandQuestion,
  findFirstNameError,
  FirstNameField,
  GoalsQuestion,
  SkillLevelQuestion,
} from '../../components/profile-questions';
import { NavigationHeader, PageTitle, SectionTitle } from '../../components/ui/headers';
import { Screen } from '../../components/ui/screen';
import { Text } from '../../components/ui/text';
import { useSettingsWriter } from '../../state/account';
import { useProfile } from '../../state/member';

export function AboutYouScreen(): ReactNode {
  const profile = useProfile();
  const { updateProfile } = useSettingsWriter();
  // The stored name is trimmed, which would remove the space between two words while typing.
  const [nameText, setNameText] = useState(profile.firstName);

  function handleNameChange(firstName: string): void {
    setNameText(firstName);
    if (findFirstNameError(firstName) === null) updateProfile({ firstName });
  }

  return (
    <Screen header={<NavigationHeader />}>
      <PageTitle title="About you" />
      <Text color="secondaryText">Changes are saved as you make them.</Text>
      <FirstNameField value={nameText} onChange={handleNameChange} />
      <AgeBandQuestion
        value={profile.ageBand}
        onChange={(ageBand) => updateProfile({ ageBand, goals: filterGoalsForAge(profile.goals, ageBand) })}
      />
      <SectionTitle title="Your level" />
      <SkillLevelQuestion
        value={profile.skillLevel}
        onChange={(skillLevel) => updateProfile({ skillLevel })}
      />
      <SectionTitle title="Your goals" />
      <GoalsQuestion
        ageBand={profile.ageBand}
        value={profile.goals}
        onChange={(goals) => updateProfile({ goals })}
      />
    </Screen>
  );
}
