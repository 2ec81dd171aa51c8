export default {
  dialect: 'postgresql',
  schema: './db/schema/*.js',
  out: './db/migrations',
  casing: 'snake_case',
};
