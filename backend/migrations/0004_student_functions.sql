CREATE FUNCTION update_parent_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'DELETE' THEN
    UPDATE students SET parent_count = parent_count + link_count
    FROM (SELECT student_id, count(*) AS link_count FROM new_rows GROUP BY student_id) links
    WHERE students.id = links.student_id;
  END IF;
  IF TG_OP <> 'INSERT' THEN
    UPDATE students SET parent_count = parent_count - link_count
    FROM (SELECT student_id, count(*) AS link_count FROM old_rows GROUP BY student_id) links
    WHERE students.id = links.student_id;
  END IF;
  RETURN NULL;
END
$$;

-- Adds a row with the statement's net change, and merges into it every row of the institution that
-- no other transaction is merging. It never waits for a lock, so it cannot cause a deadlock.
CREATE FUNCTION update_student_counts() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  new_students students[];
  old_students students[];
  change record;
BEGIN
  IF TG_OP <> 'DELETE' THEN
    new_students := array(SELECT ROW(new_rows.*)::students FROM new_rows);
  END IF;
  IF TG_OP <> 'INSERT' THEN
    old_students := array(SELECT ROW(old_rows.*)::students FROM old_rows);
  END IF;

  FOR change IN
    SELECT institution_id,
      sum(weight) AS active_count,
      sum(weight * (user_id IS NOT NULL)::int) AS registered_count,
      sum(weight * (parent_count > 0)::int) AS linked_count
    FROM (
      SELECT 1 AS weight, * FROM unnest(new_students)
      UNION ALL
      SELECT -1, * FROM unnest(old_students)
    ) versions
    WHERE is_active GROUP BY institution_id
  LOOP
    CONTINUE WHEN (change.active_count, change.registered_count, change.linked_count) = (0, 0, 0);
    WITH merged AS (
      DELETE FROM student_counts WHERE id = ANY (array(
        SELECT id FROM student_counts WHERE institution_id = change.institution_id
        FOR UPDATE SKIP LOCKED
      ))
      RETURNING *
    )
    INSERT INTO student_counts (institution_id, active_count, registered_count, linked_count)
    SELECT change.institution_id,
      change.active_count + coalesce(sum(active_count), 0),
      change.registered_count + coalesce(sum(registered_count), 0),
      change.linked_count + coalesce(sum(linked_count), 0)
    FROM merged;
  END LOOP;
  RETURN NULL;
END
$$;

-- A trigger with transition tables can have only one event.
CREATE TRIGGER count_inserted_links AFTER INSERT ON parent_links
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_parent_counts();
CREATE TRIGGER count_updated_links AFTER UPDATE ON parent_links
  REFERENCING NEW TABLE AS new_rows OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_parent_counts();
CREATE TRIGGER count_deleted_links AFTER DELETE ON parent_links
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_parent_counts();

UPDATE students SET parent_count = link_count
FROM (SELECT student_id, count(*) AS link_count FROM parent_links GROUP BY student_id) links
WHERE students.id = links.student_id;

CREATE TRIGGER count_inserted_students AFTER INSERT ON students
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_student_counts();
CREATE TRIGGER count_updated_students AFTER UPDATE ON students
  REFERENCING NEW TABLE AS new_rows OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_student_counts();
CREATE TRIGGER count_deleted_students AFTER DELETE ON students
  REFERENCING OLD TABLE AS old_rows
  FOR EACH STATEMENT EXECUTE FUNCTION update_student_counts();

INSERT INTO student_counts (institution_id, active_count, registered_count, linked_count)
SELECT institution_id, count(*), count(user_id), count(*) FILTER (WHERE parent_count > 0)
FROM students WHERE is_active GROUP BY institution_id;

CREATE FUNCTION escape_like_pattern(value text) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT replace(replace(replace(value, '\', '\\'), '%', '\%'), '_', '\_')
$$;

-- The ids of the first students by name whose name contains search_text or whose number starts with
-- it. LIKE is not leakproof, so only a function that bypasses row-level security can use the
-- trigram index. It must therefore filter by the transaction's institution itself.
CREATE FUNCTION search_student_ids(search_text text, target_is_active boolean, max_count integer)
RETURNS uuid[]
LANGUAGE plpgsql STABLE SECURITY DEFINER SET search_path = '' AS $$
DECLARE
  name_pattern text := '%' || public.escape_like_pattern(public.fold_text(search_text)) || '%';
  number_pattern text := public.escape_like_pattern(search_text) || '%';
BEGIN
  RETURN array(
    -- Materializing keeps the planner from reading the name index until it has enough matches.
    WITH matches AS MATERIALIZED (
      SELECT id, display_name FROM public.students
      WHERE institution_id = (SELECT public.current_institution_id())
        AND is_active = target_is_active
        AND (search_name LIKE name_pattern OR student_number LIKE number_pattern)
    )
    SELECT id FROM matches ORDER BY display_name COLLATE "tr-x-icu", id LIMIT max_count
  );
END
$$;

REVOKE EXECUTE ON FUNCTION search_student_ids FROM PUBLIC;
GRANT EXECUTE ON FUNCTION search_student_ids TO pg_database_owner;
