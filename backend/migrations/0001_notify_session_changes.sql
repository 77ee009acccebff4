-- A trigger notifies in the same transaction as the change, and also covers cascaded deletes.
CREATE FUNCTION notify_spectator_session_changed() RETURNS trigger AS $$
BEGIN
  PERFORM pg_notify('spectator_session_changed', OLD.code);
  RETURN NULL;
END;
$$ LANGUAGE plpgsql;
--> statement-breakpoint
CREATE TRIGGER spectator_session_changed
AFTER UPDATE OR DELETE ON spectator_sessions
FOR EACH ROW EXECUTE FUNCTION notify_spectator_session_changed();
