import pg from 'pg';
import { localSupabase } from '../localSupabase.js';

/** Connections as the database's owner, for arranging and inspecting what no client can. */
export const pool = new pg.Pool({
  connectionString: localSupabase().databaseUrl,
  max: 3,
  allowExitOnIdle: true,
});

export const sql = async (text, values) => (await pool.query(text, values)).rows;
