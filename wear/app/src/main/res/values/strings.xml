<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Shared -->
    <string name="app_name">Wristpoint</string>
    <string name="default_name_a">Me</string>
    <string name="default_name_b">Opp</string>
    <string name="versus">vs %1$s</string>
    <string name="cancel">Cancel</string>

    <!-- Home -->
    <string name="new_match">New match</string>
    <string name="resume">Resume</string>
    <string name="outcome_letter_win">W</string>
    <string name="outcome_letter_loss">L</string>
    <string name="outcome_letter_draw">D</string>
    <string name="outcome_letter_unfinished">–</string>
    <string name="replace_title">Start a new match?</string>
    <string name="replace_message">The match in progress will be saved as abandoned.</string>
    <string name="replace_message_no_points">The match in progress has no points and will be discarded.</string>

    <!-- Set-up -->
    <string name="start">Start</string>
    <string name="first_serve">First serve</string>
    <string name="sport">Sport</string>
    <string name="sport_tennis">Tennis</string>
    <string name="sport_padel">Padel</string>
    <string name="side_b_name">Opponent</string>
    <string name="side_a_name">Your side</string>
    <string name="type_name">Type a name</string>
    <string name="type_name_hint">Up to %1$d characters</string>
    <string name="doubles">Doubles</string>
    <string name="best_of">Format</string>
    <string name="best_of_one">One set</string>
    <string name="best_of_count">Best of %1$d</string>
    <string name="tiebreak_only">Tiebreak only</string>
    <string name="set_type">Set length</string>
    <string name="set_type_standard">Standard</string>
    <string name="set_type_standard_detail">To 6 games</string>
    <string name="set_type_short">Short</string>
    <string name="set_type_short_detail">To 4 games</string>
    <string name="set_type_pro">Pro set</string>
    <string name="set_type_pro_detail">To 8 games</string>
    <string name="tiebreak_at_6">Tiebreak at 6–6</string>
    <string name="final_set">Final set</string>
    <string name="final_set_full">Full set</string>
    <string name="final_set_full_detail">Like the other sets</string>
    <string name="final_set_super10">Super tiebreak</string>
    <string name="final_set_super10_detail">To 10, instead of a set</string>
    <string name="final_set_tiebreak10">Tiebreak to 10</string>
    <string name="final_set_tiebreak10_detail">Full set, longer tiebreak</string>
    <string name="final_set_advantage">No tiebreak</string>
    <string name="final_set_advantage_detail">Win by 2 games</string>
    <string name="deuce_mode">At deuce</string>
    <string name="deuce_mode_advantage">Advantage</string>
    <string name="deuce_mode_advantage_detail">Win by 2 points</string>
    <string name="deuce_mode_golden_detail">First deuce decides</string>
    <string name="deuce_mode_silver_detail">Second deuce decides</string>
    <string name="deuce_mode_star_detail">Third deuce decides</string>

    <!-- Deuce modes in the set-up, and key points on the scoreboard -->
    <string name="golden_point">Golden point</string>
    <string name="silver_point">Silver point</string>
    <string name="star_point">Star point</string>

    <!-- Scoreboard -->
    <string name="sets">Sets</string>
    <string name="games">Games</string>
    <string name="advantage_label">Ad %1$s</string>
    <string name="match_point">Match point</string>
    <string name="set_point">Set point</string>
    <string name="break_point">Break point</string>
    <string name="tiebreak">Tiebreak</string>
    <string name="swap_ends">Swap ends</string>
    <string name="serve_right">Serve right</string>
    <string name="serve_left">Serve left</string>
    <string name="serve_receiver_choice">Receiver chooses</string>
    <string name="scoring_hint">Tap: point · Hold: undo</string>
    <string name="not_saved">Not saved</string>

    <!-- Scoreboard, for TalkBack -->
    <string name="side_score_description">%1$s: points %2$s, games %3$d, sets %4$d</string>
    <string name="serving_description">Serving</string>
    <string name="serving_player_description">Player %1$d serving</string>
    <string name="score_point_action">Point to %1$s</string>

    <!-- Match menu -->
    <string name="menu_title">Match · %1$s</string>
    <string name="undo">Undo</string>
    <string name="undo_detail">Back to %1$s</string>
    <string name="undo_unavailable">No points yet</string>
    <string name="swap_ends_detail">Reminder</string>
    <string name="end_match">End match</string>
    <string name="change_server">Change server</string>
    <string name="change_server_detail">Serving: %1$s</string>
    <string name="super_tiebreak_detail">As the last set</string>
    <string name="touch_lock">Touch lock</string>
    <string name="touch_lock_detail">Score with crown or buttons</string>
    <string name="discard">Discard match</string>
    <string name="discard_title">Discard this match?</string>
    <string name="discard_message">The score will not be saved.</string>

    <!-- End match -->
    <string name="ending_time_expired">Out of time</string>
    <string name="ending_time_expired_winner">Winner: %1$s</string>
    <string name="ending_retired">Retired</string>
    <string name="ending_retired_detail">The other side wins</string>
    <string name="ending_abandoned">Abandoned</string>
    <string name="ending_abandoned_detail">No winner</string>
    <string name="who_retired">Who retired?</string>

    <!-- Result -->
    <string name="outcome_win">You won</string>
    <string name="outcome_loss">You lost</string>
    <string name="outcome_draw">Draw</string>
    <string name="outcome_unfinished">Unfinished</string>
    <string name="saved">Saved</string>
    <string name="undo_countdown">%1$d s</string>
    <string name="done">Done</string>

    <!-- Ongoing Activity -->
    <string name="match_in_progress">Match in progress</string>
</resources>
