<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Shared -->
    <string name="app_name">Wristpoint</string>
    <string name="default_name_a">Yo</string>
    <string name="default_name_b">Rival</string>
    <string name="versus">vs %1$s</string>
    <string name="cancel">Cancelar</string>

    <!-- Home -->
    <string name="new_match">Nuevo partido</string>
    <string name="resume">Continuar</string>
    <string name="outcome_letter_win">V</string>
    <string name="outcome_letter_loss">D</string>
    <string name="outcome_letter_draw">E</string>
    <string name="outcome_letter_unfinished">–</string>
    <string name="replace_title">¿Empezar otro partido?</string>
    <string name="replace_message">El partido en curso se guardará como abandonado.</string>
    <string name="replace_message_no_points">El partido en curso no tiene puntos y se descartará.</string>

    <!-- Set-up -->
    <string name="start">Empezar</string>
    <string name="first_serve">Primer saque</string>
    <string name="sport">Deporte</string>
    <string name="sport_tennis">Tenis</string>
    <string name="sport_padel">Pádel</string>
    <string name="side_b_name">Rival</string>
    <string name="side_a_name">Tu lado</string>
    <string name="type_name">Escribir nombre</string>
    <string name="type_name_hint">Hasta %1$d caracteres</string>
    <string name="doubles">Dobles</string>
    <string name="best_of">Formato</string>
    <string name="best_of_one">Un set</string>
    <string name="best_of_count">Al mejor de %1$d</string>
    <string name="tiebreak_only">Solo tie-break</string>
    <string name="set_type">Tipo de set</string>
    <string name="set_type_standard">Normal</string>
    <string name="set_type_standard_detail">A 6 juegos</string>
    <string name="set_type_short">Corto</string>
    <string name="set_type_short_detail">A 4 juegos</string>
    <string name="set_type_pro">Pro set</string>
    <string name="set_type_pro_detail">A 8 juegos</string>
    <string name="tiebreak_at_6">Tie-break en 6–6</string>
    <string name="final_set">Último set</string>
    <string name="final_set_full">Set completo</string>
    <string name="final_set_full_detail">Como los demás</string>
    <string name="final_set_super10">Súper tie-break</string>
    <string name="final_set_super10_detail">A 10, en lugar del set</string>
    <string name="final_set_tiebreak10">Tie-break a 10</string>
    <string name="final_set_tiebreak10_detail">Set con tie-break largo</string>
    <string name="final_set_advantage">Sin tie-break</string>
    <string name="final_set_advantage_detail">Por 2 juegos de ventaja</string>
    <string name="deuce_mode">En iguales</string>
    <string name="deuce_mode_advantage">Ventaja</string>
    <string name="deuce_mode_advantage_detail">Por 2 puntos de ventaja</string>
    <string name="deuce_mode_golden_detail">Decide el primer 40–40</string>
    <string name="deuce_mode_silver_detail">Decide el segundo 40–40</string>
    <string name="deuce_mode_star_detail">Decide el tercer 40–40</string>

    <!-- Deuce modes in the set-up, and key points on the scoreboard -->
    <string name="golden_point">Punto de oro</string>
    <string name="silver_point">Punto de plata</string>
    <string name="star_point">Star point</string>

    <!-- Scoreboard -->
    <string name="sets">Sets</string>
    <string name="games">Juegos</string>
    <string name="advantage_label">Ad %1$s</string>
    <string name="match_point">Bola de partido</string>
    <string name="set_point">Bola de set</string>
    <string name="break_point">Bola de break</string>
    <string name="tiebreak">Tie-break</string>
    <string name="swap_ends">Cambio de lado</string>
    <string name="serve_right">Saque dcha.</string>
    <string name="serve_left">Saque izq.</string>
    <string name="serve_receiver_choice">Elige el resto</string>
    <string name="scoring_hint">Toca: punto · Mantén: atrás</string>
    <string name="not_saved">Sin guardar</string>

    <!-- Scoreboard, for TalkBack -->
    <string name="side_score_description">%1$s: puntos %2$s, juegos %3$d, sets %4$d</string>
    <string name="serving_description">Al saque</string>
    <string name="serving_player_description">Saca el jugador %1$d</string>
    <string name="score_point_action">Punto para %1$s</string>

    <!-- Match menu -->
    <string name="menu_title">Partido · %1$s</string>
    <string name="undo">Deshacer</string>
    <string name="undo_detail">Volver a %1$s</string>
    <string name="undo_unavailable">Aún sin puntos</string>
    <string name="swap_ends_detail">Aviso</string>
    <string name="end_match">Terminar partido</string>
    <string name="change_server">Cambiar saque</string>
    <string name="change_server_detail">Saca: %1$s</string>
    <string name="super_tiebreak_detail">Como último set</string>
    <string name="touch_lock">Bloqueo táctil</string>
    <string name="touch_lock_detail">Anota con corona o botones</string>
    <string name="discard">Descartar partido</string>
    <string name="discard_title">¿Descartar el partido?</string>
    <string name="discard_message">El marcador no se guardará.</string>

    <!-- End match -->
    <string name="ending_time_expired">Sin tiempo</string>
    <string name="ending_time_expired_winner">Gana: %1$s</string>
    <string name="ending_retired">Retirada</string>
    <string name="ending_retired_detail">Gana el otro lado</string>
    <string name="ending_abandoned">Abandonado</string>
    <string name="ending_abandoned_detail">Sin ganador</string>
    <string name="who_retired">¿Quién se retira?</string>

    <!-- Result -->
    <string name="outcome_win">Has ganado</string>
    <string name="outcome_loss">Has perdido</string>
    <string name="outcome_draw">Empate</string>
    <string name="outcome_unfinished">Sin terminar</string>
    <string name="saved">Guardado</string>
    <string name="undo_countdown">%1$d s</string>
    <string name="done">Listo</string>

    <!-- Ongoing Activity -->
    <string name="match_in_progress">Partido en curso</string>
</resources>
