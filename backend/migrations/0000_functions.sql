CREATE EXTENSION IF NOT EXISTS unaccent;

-- Services connect as pg_database_owner. It owns no table, so row-level security applies to it.
ALTER DEFAULT PRIVILEGES IN SCHEMA public
  GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO pg_database_owner;

-- Tables of libraries, reachable only through the system pool.
CREATE SCHEMA infrastructure;

CREATE TABLE infrastructure.socket_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz DEFAULT now(),
  payload bytea
);

CREATE TABLE infrastructure.rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- NULL outside a tenant transaction, so a query there matches no row.
CREATE FUNCTION current_institution_id() RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT nullif(current_setting('rahle.institution_id', true), '')::uuid
$$;

-- The search key. The collation keeps lower() independent of the database's locale.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT lower(public.unaccent('public.unaccent', value) COLLATE "C")
$$;

-- Scopes the current transaction to one institution, which may be about to be created.
CREATE FUNCTION enter_institution(target_institution_id uuid, OUT time_zone text)
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM set_config('rahle.institution_id', target_institution_id::text, true);
  SELECT institutions.time_zone INTO time_zone FROM institutions WHERE id = target_institution_id;
  time_zone := coalesce(time_zone, 'Europe/Istanbul');
END
$$;

-- caller is NULL if the session has been revoked or its student deactivated.
CREATE FUNCTION enter_session(
  target_institution_id uuid, target_session_id uuid, OUT time_zone text, OUT caller json
)
LANGUAGE plpgsql AS $$
BEGIN
  time_zone := enter_institution(target_institution_id);
  SELECT json_build_object(
    'userId', users.id,
    'sessionId', sessions.id,
    'role', users.role,
    'displayName', users.display_name,
    'language', users.language,
    'studentId', students.id
  ) INTO caller
  FROM sessions
  JOIN users ON users.id = sessions.user_id
  LEFT JOIN students ON students.user_id = users.id
  WHERE sessions.id = target_session_id AND students.is_active IS NOT FALSE;
END
$$;

CREATE FUNCTION find_institution_id(institution_code text) RETURNS uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  RETURN (SELECT id FROM public.institutions WHERE code = institution_code);
END
$$;

CREATE FUNCTION list_institution_ids() RETURNS SETOF uuid
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  RETURN QUERY SELECT id FROM public.institutions;
END
$$;

CREATE FUNCTION enqueue_job(job_name text, envelope json, delay_ms integer) RETURNS void
LANGUAGE plpgsql SECURITY DEFINER SET search_path = '' AS $$
BEGIN
  PERFORM graphile_worker.add_job(
    job_name, envelope, run_at => now() + delay_ms * interval '1 millisecond'
  );
END
$$;

REVOKE EXECUTE ON FUNCTION find_institution_id, list_institution_ids, enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION find_institution_id, list_institution_ids, enqueue_job
  TO pg_database_owner;
