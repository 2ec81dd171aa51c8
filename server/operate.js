// The operator's commands: npm run operate --workspace server -- <command>
import {migrateDatabase} from './db/migrate.js';
import {resealAllergies} from './features/hair-profiles/allergies.js';
import {loadStarterStyles} from './features/styles/load-starter-styles.js';
import {checkReadiness} from './readiness.js';
import {runEntry} from './run-entry.js';
import {makeModerator} from './workflows/make-moderator.js';

const COMMANDS = [
  {
    usage: ['migrate'],
    about: 'Bring the database up to this release',
    runsUnready: true,
    async run(resources) {
      await migrateDatabase(resources);
      return 'The database is up to date.';
    },
  },
  {
    usage: ['make-moderator', '<email>'],
    about: 'Turn a new customer account into a moderator’s',
    run: async (resources, email) =>
      `${await makeModerator(resources, email)} is a moderator.`,
  },
  {
    usage: ['load-styles'],
    about: 'Add the starter styles that are missing',
    run: async resources =>
      `Styles added: ${await loadStarterStyles(resources)}.`,
  },
  {
    usage: ['reseal-allergies'],
    about: 'Move every allergy note to the first key of ALLERGY_KEYS',
    run: async resources =>
      `Notes resealed: ${await resealAllergies(resources)}.`,
  },
];

const words = process.argv.slice(2);
const command = COMMANDS.find(
  ({usage}) => usage[0] === words[0] && usage.length === words.length,
);

if (!command) {
  console.error('Usage: npm run operate --workspace server -- <command>\n');
  for (const {usage, about} of COMMANDS) {
    console.error(`  ${usage.join(' ').padEnd(24)}${about}`);
  }
  process.exit(2);
}

await runEntry(async resources => {
  if (!command.runsUnready) {
    await checkReadiness(resources);
  }
  console.log(await command.run(resources, ...words.slice(1)));
  await resources.db.$client.end();
});
