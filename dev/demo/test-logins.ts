import { users } from '@tonelle/server/database/schema';
import type { ServerDependencies } from '@tonelle/server/dependencies';
import { eq } from 'drizzle-orm';
import { createDemoHistory } from './demo-history';
import { createDemoMember, type DemoMemberOptions } from './demo-member';

export const TEST_LOGINS = {
  newMember: { email: 'new@example.com', description: 'a new member; any other address works too' },
  adult: { email: 'maya@example.com', description: 'ten weeks of history and a product switch' },
  teenager: { email: 'teen@example.com', description: 'a member aged 13-17' },
  dueForRescan: { email: 'rescan@example.com', description: 'due for a rescan' },
  editor: { email: 'editor@example.com', description: 'an editor, for the admin page' },
};

function listDemoMembers(): (DemoMemberOptions & { email: string })[] {
  return [
    { ...createDemoHistory(70), email: TEST_LOGINS.adult.email, skillLevel: 'intermediate' },
    {
      ...createDemoHistory(20),
      email: TEST_LOGINS.teenager.email,
      firstName: 'Hana',
      ageBand: '13-17',
      goals: ['clear_skin', 'everyday_makeup'],
      skinDepth: 'light',
      scans: [
        {
          ageDays: 20,
          traits: { skinType: 'oily', concerns: [{ type: 'breakouts', severity: 'moderate' }] },
        },
      ],
    },
    {
      email: TEST_LOGINS.dueForRescan.email,
      firstName: 'Amara',
      ageBand: '45-59',
      skillLevel: 'advanced',
      goals: ['fine_lines', 'even_tone', 'occasion_makeup'],
      skinDepth: 'deep',
      rescanWeeks: 8,
      scans: [{ ageDays: 56, traits: { skinType: 'dry' } }],
    },
  ];
}

/** Creates the test logins that the database lacks, and leaves the others as they are. */
export async function seedTestLogins(server: ServerDependencies): Promise<void> {
  await server.database
    .insert(users)
    .values({ email: TEST_LOGINS.editor.email, isEditor: true })
    .onConflictDoNothing();
  for (const member of listDemoMembers()) {
    const matchCount = await server.database.$count(users, eq(users.email, member.email));
    if (matchCount === 0) await createDemoMember(server, member);
  }
}
