openapi: 3.0.3
info:
  title: Niyam API
  version: 1.0.0
paths:
  /auth/broker:
    post:
      operationId: auth_broker_create
      description: Sign in with the code from a broker's redirect.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginGrantRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrokerSignIn'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/broker/start:
    post:
      operationId: auth_broker_start_create
      description: Start a broker login that `POST /auth/broker` completes.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BrokerChoiceRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartedLogin'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/email/request:
    post:
      operationId: auth_email_request_create
      description: Email a one-time code. The response does not reveal whether the
        address has an account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailAddressRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/email/verify:
    post:
      operationId: auth_email_verify_create
      description: Sign in with an emailed code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Exchange the refresh token for new access and refresh tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Revoke the session's tokens and close its WebSocket.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /backtest-rows/{row_id}:
    get:
      operationId: backtest_rows_retrieve
      description: One instrument's result, with curves that are downsampled but keep
        their extremes.
      parameters:
      - in: path
        name: row_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backtest-rows
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InstrumentReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /backtest-rows/{row_id}/trades:
    get:
      operationId: backtest_rows_trades_list
      description: One instrument's trades, oldest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
          default: '0'
          pattern: ^[0-9]{1,9}$
      - in: path
        name: row_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backtest-rows
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BacktestTradePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /backtest-rows/{row_id}/trades/{number}:
    get:
      operationId: backtest_rows_trades_retrieve
      parameters:
      - in: path
        name: number
        schema:
          type: integer
        required: true
      - in: path
        name: row_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backtest-rows
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TradeReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /backtests:
    get:
      operationId: backtests_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: strategy_id
        schema:
          type: string
          format: uuid
      tags:
      - backtests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedBacktestList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: backtests_create
      description: Queue a backtest of the strategy as it is now. Progress arrives
        as `backtest_progress` messages.
      tags:
      - backtests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BacktestStartRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BacktestDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /backtests/{backtest_id}:
    get:
      operationId: backtests_retrieve
      parameters:
      - in: path
        name: backtest_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backtests
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BacktestDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /backtests/{backtest_id}/retry:
    post:
      operationId: backtests_retry_create
      description: Queue a new backtest with the strategy copy and the settings of
        a failed one.
      parameters:
      - in: path
        name: backtest_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - backtests
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BacktestDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /bots/{bot_id}:
    get:
      operationId: bots_retrieve
      description: Each condition's values on the last checked candle, and why there
        is no alert.
      parameters:
      - in: path
        name: bot_id
        schema:
          type: integer
        required: true
      tags:
      - bots
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BotExplanation'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /broker-links:
    post:
      operationId: broker_links_create
      description: Link a broker account, or renew its token, with the code from the
        broker's redirect.
      tags:
      - broker-links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginGrantRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BrokerToken'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /broker-links/{broker}:
    delete:
      operationId: broker_links_destroy
      description: Unlink a broker account and revoke its token.
      parameters:
      - in: path
        name: broker
        schema:
          type: string
          enum:
          - upstox
          - zerodha
        required: true
      tags:
      - broker-links
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /broker-links/{broker}/holdings-authorisation:
    post:
      operationId: broker_links_holdings_authorisation_create
      description: Return the broker's page on which the user authorises today's sales
        of holdings.
      parameters:
      - in: header
        name: X-Broker-Token
        schema:
          type: string
        description: The broker access token from the phone's keychain. Without it
          the error is `broker_token_expired`.
      - in: path
        name: broker
        schema:
          type: string
          enum:
          - upstox
          - zerodha
        required: true
      tags:
      - broker-links
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HostedPage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /broker-links/start:
    post:
      operationId: broker_links_start_create
      description: Start a broker login that `POST /broker-links` completes.
      tags:
      - broker-links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BrokerChoiceRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartedLogin'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /brokers:
    get:
      operationId: brokers_list
      description: List the partnered brokers, each with the user's link.
      tags:
      - brokers
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PartnerBroker'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /candles:
    get:
      operationId: candles_retrieve
      parameters:
      - in: query
        name: before
        schema:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        description: The `next_before` of the previous page.
      - in: query
        name: focus_end
        schema:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
      - in: query
        name: focus_start
        schema:
          type: integer
          maximum: 4294967295
          minimum: 0
          format: int64
        description: With `focus_end`, a period to load around.
      - in: query
        name: indicators
        schema:
          type: string
          minLength: 1
          default: '[]'
          maxLength: 20000
        description: A JSON array of `Operand` objects.
      - in: query
        name: symbol
        schema:
          type: string
          minLength: 1
        required: true
      - in: query
        name: tf
        schema:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          minLength: 1
        required: true
      tags:
      - candles
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CandlePage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /conditions/describe:
    post:
      operationId: conditions_describe_create
      tags:
      - conditions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DraftConditionRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConditionDescription'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployment-positions/{position_id}/exit:
    post:
      operationId: deployment_positions_exit_create
      description: Place an exit, as `POST /orders` does, for at most the open quantity
        of this position.
      parameters:
      - in: header
        name: X-Broker-Token
        schema:
          type: string
        description: The broker access token from the phone's keychain. Without it
          the error is `broker_token_expired`.
      - in: path
        name: position_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployment-positions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDraftRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployment-positions/{position_id}/stop-loss:
    post:
      operationId: deployment_positions_stop_loss_create
      description: Place a stop-loss order at the broker, for the open quantity at
        the position's current stop.
      parameters:
      - in: header
        name: X-Broker-Token
        schema:
          type: string
        description: The broker access token from the phone's keychain. Without it
          the error is `broker_token_expired`.
      - in: path
        name: position_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployment-positions
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StopLossInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments:
    get:
      operationId: deployments_list
      description: '`is_monitoring` selects the active and paused deployments, and
        the expired ones with an open position.'
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: is_monitoring
        schema:
          type: boolean
          nullable: true
      - in: query
        name: state
        schema:
          enum:
          - active
          - paused
          - stopped
          - expired
          type: string
          minLength: 1
      - in: query
        name: strategy_id
        schema:
          type: string
          format: uuid
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeploymentList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: deployments_create
      tags:
      - deployments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeployRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeploymentDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments/{deployment_id}:
    get:
      operationId: deployments_retrieve
      parameters:
      - in: path
        name: deployment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeploymentDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments/{deployment_id}/pause:
    post:
      operationId: deployments_pause_create
      description: Block entries. Exit alerts continue.
      parameters:
      - in: path
        name: deployment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeploymentDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments/{deployment_id}/resume:
    post:
      operationId: deployments_resume_create
      parameters:
      - in: path
        name: deployment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeploymentDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments/{deployment_id}/signals:
    get:
      operationId: deployments_signals_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: deployment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSignalList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments/{deployment_id}/stop:
    post:
      operationId: deployments_stop_create
      description: End all alerts. Open positions stay open.
      parameters:
      - in: path
        name: deployment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeploymentDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments/{deployment_id}/trades:
    get:
      operationId: deployments_trades_list
      description: The closed positions, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: deployment_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedDeploymentPositionList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /deployments/summary:
    get:
      operationId: deployments_summary_retrieve
      tags:
      - deployments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeploymentSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /funds:
    get:
      operationId: funds_retrieve
      parameters:
      - in: query
        name: broker
        schema:
          enum:
          - zerodha
          - upstox
          type: string
          minLength: 1
        required: true
      - in: query
        name: segment
        schema:
          enum:
          - equity
          - currency_fut
          - commodity_fut
          type: string
          minLength: 1
        required: true
      tags:
      - funds
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Funds'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health:
    get:
      operationId: health_retrieve
      description: 'For monitoring: fails if PostgreSQL or Redis is down, the feed
        is stale or a queue is delayed.'
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthReport'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health/live:
    get:
      operationId: health_live_retrieve
      description: 'For a process supervisor: succeeds while this process serves requests.'
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /health/ready:
    get:
      operationId: health_ready_retrieve
      description: 'For a load balancer: fails only without PostgreSQL, because traders
        can cancel orders without the rest.'
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthReport'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HealthReport'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /indicators:
    get:
      operationId: indicators_retrieve
      tags:
      - indicators
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IndicatorCatalogue'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /instrument-groups:
    get:
      operationId: instrument_groups_list
      tags:
      - instrument-groups
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/InstrumentGroup'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /instrument-groups/members:
    get:
      operationId: instrument_groups_members_list
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - index
          - sector
          type: string
          minLength: 1
        required: true
      - in: query
        name: name
        schema:
          type: string
          minLength: 1
          maxLength: 100
        required: true
      tags:
      - instrument-groups
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Instrument'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /instruments:
    get:
      operationId: instruments_list
      parameters:
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 60
      - in: query
        name: segment
        schema:
          enum:
          - equity
          - currency_fut
          - commodity_fut
          type: string
          minLength: 1
      tags:
      - instruments
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Instrument'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /library:
    get:
      operationId: library_list
      tags:
      - library
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TemplateCategory'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /library/{template_id}:
    get:
      operationId: library_retrieve
      parameters:
      - in: path
        name: template_id
        schema:
          type: string
        required: true
      tags:
      - library
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StrategyTemplate'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /library/{template_id}/use:
    post:
      operationId: library_use_create
      description: Copy the template to the user's strategies as a draft.
      parameters:
      - in: path
        name: template_id
        schema:
          type: string
        required: true
      tags:
      - library
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Strategy'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /notifications:
    get:
      operationId: notifications_list
      description: The user's inbox, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /notifications/{notification_id}/read:
    post:
      operationId: notifications_read_create
      parameters:
      - in: path
        name: notification_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /notifications/read-all:
    post:
      operationId: notifications_read_all_create
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkAllReadRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /notifications/settings:
    get:
      operationId: notifications_settings_retrieve
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSettings'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: notifications_settings_update
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AlertSettingsRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertSettings'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /notifications/summary:
    get:
      operationId: notifications_summary_retrieve
      tags:
      - notifications
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/InboxSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /orders:
    get:
      operationId: orders_list
      description: Today's orders, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: group
        schema:
          enum:
          - all
          - working
          - live
          - paper
          type: string
          default: all
          minLength: 1
      tags:
      - orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedOrderList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: orders_create
      description: Place an order. A repeated `idempotency_key` returns the first
        order and sends nothing.
      parameters:
      - in: header
        name: X-Broker-Token
        schema:
          type: string
        description: The broker access token from the phone's keychain. Without it
          the error is `broker_token_expired`.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDraftRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /orders/{order_id}:
    get:
      operationId: orders_retrieve
      parameters:
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /orders/{order_id}/cancel:
    post:
      operationId: orders_cancel_create
      parameters:
      - in: header
        name: X-Broker-Token
        schema:
          type: string
        description: The broker access token from the phone's keychain. Without it
          the error is `broker_token_expired`.
      - in: path
        name: order_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /orders/preview:
    post:
      operationId: orders_preview_create
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderPreviewInputRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderPreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /orders/summary:
    get:
      operationId: orders_summary_retrieve
      tags:
      - orders
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OrderBookSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /plan:
    get:
      operationId: plan_retrieve
      description: Return the plan in force now.
      tags:
      - plan
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Plan'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /portfolio:
    get:
      operationId: portfolio_list
      tags:
      - portfolio
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BrokerPortfolio'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /portfolio/paper:
    get:
      operationId: portfolio_paper_retrieve
      tags:
      - portfolio
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaperPortfolio'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /portfolio/paper/{position_id}/exit:
    post:
      operationId: portfolio_paper_exit_create
      parameters:
      - in: path
        name: position_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - portfolio
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaperExit'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /profile:
    put:
      operationId: profile_update
      description: Change the user's name.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisplayNameRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: profile_destroy
      description: Delete the account and its data. It is refused while a live order
        is pending or open.
      tags:
      - profile
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /profile/email:
    post:
      operationId: profile_email_create
      description: Add an email address to an account that has none, with a code from
        `/auth/email/request`.
      tags:
      - profile
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /profile/usage:
    get:
      operationId: profile_usage_retrieve
      description: Return today's backtests and scans, and the active deployments,
        each with its limit.
      tags:
      - profile
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Usage'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /referrals:
    get:
      operationId: referrals_retrieve
      description: Return the user's referral code and counts.
      tags:
      - referrals
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReferralSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: referrals_create
      description: Enter the code of the user's referrer.
      tags:
      - referrals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReferralCodeRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReferralSummary'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /risk-limits:
    get:
      operationId: risk_limits_retrieve
      tags:
      - risk-limits
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RiskOverview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /risk-limits/{deployment_type}:
    put:
      operationId: risk_limits_update
      parameters:
      - in: path
        name: deployment_type
        schema:
          type: string
          enum:
          - live
          - paper
        required: true
      tags:
      - risk-limits
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RiskLimitsRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RiskOverview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /saved-lists:
    post:
      operationId: saved_lists_create
      tags:
      - saved-lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveListRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /saved-lists/{list_id}:
    get:
      operationId: saved_lists_retrieve
      parameters:
      - in: path
        name: list_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-lists
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: saved_lists_update
      parameters:
      - in: path
        name: list_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveListRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: saved_lists_destroy
      parameters:
      - in: path
        name: list_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - saved-lists
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /saved-lists/parse:
    post:
      operationId: saved_lists_parse_create
      description: Find the symbols in pasted text. Nothing is saved.
      tags:
      - saved-lists
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PastedTextRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PastedSymbols'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /scan-runs/{run_id}:
    get:
      operationId: scan_runs_retrieve
      parameters:
      - in: path
        name: run_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scan-runs
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScanRun'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /scanner-templates:
    get:
      operationId: scanner_templates_list
      tags:
      - scanner-templates
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ScannerTemplate'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /scanners:
    get:
      operationId: scanners_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: state
        schema:
          enum:
          - idle
          - live
          type: string
          minLength: 1
      tags:
      - scanners
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScannerList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: scanners_create
      tags:
      - scanners
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveScannerRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scanner'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /scanners/{scanner_id}:
    get:
      operationId: scanners_retrieve
      parameters:
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scanner'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: scanners_update
      description: Replace the scanner's definition. Its earlier runs keep their own
        copies.
      parameters:
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveScannerRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scanner'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: scanners_destroy
      parameters:
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /scanners/{scanner_id}/live:
    put:
      operationId: scanners_live_update
      parameters:
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoLiveRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scanner'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: scanners_live_destroy
      parameters:
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Scanner'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /scanners/{scanner_id}/live-forecast:
    get:
      operationId: scanners_live_forecast_retrieve
      description: Predict, for each interval, when the daily quota would run out
        if the scanner went live now.
      parameters:
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LiveForecast'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /scanners/{scanner_id}/runs:
    get:
      operationId: scanners_runs_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedScanRunSummaryList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: scanners_runs_create
      description: Scan now. Only a successful scan counts toward the daily quota.
      parameters:
      - in: path
        name: scanner_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - scanners
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ScanRun'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /signals/{signal_id}:
    get:
      operationId: signals_retrieve
      parameters:
      - in: path
        name: signal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - signals
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignalDetail'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /signals/{signal_id}/execute:
    post:
      operationId: signals_execute_create
      description: Place the alert's order, as `POST /orders` does. The symbol, side
        and product must be the alert's.
      parameters:
      - in: header
        name: X-Broker-Token
        schema:
          type: string
        description: The broker access token from the phone's keychain. Without it
          the error is `broker_token_expired`.
      - in: path
        name: signal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - signals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderDraftRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Order'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /signals/{signal_id}/read:
    post:
      operationId: signals_read_create
      description: Mark the notifications that open this signal as read.
      parameters:
      - in: path
        name: signal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - signals
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /strategies:
    get:
      operationId: strategies_list
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - strategies
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedStrategyList'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    post:
      operationId: strategies_create
      tags:
      - strategies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveStrategyRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Strategy'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /strategies/{strategy_id}:
    get:
      operationId: strategies_retrieve
      parameters:
      - in: path
        name: strategy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - strategies
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Strategy'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    put:
      operationId: strategies_update
      description: Replace the strategy. Its backtests and deployments keep their
        own copies.
      parameters:
      - in: path
        name: strategy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - strategies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SaveStrategyRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Strategy'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
    delete:
      operationId: strategies_destroy
      parameters:
      - in: path
        name: strategy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - strategies
      security:
      - accessToken: []
      responses:
        '204':
          description: No response body
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /strategies/{strategy_id}/backtest-options:
    get:
      operationId: strategies_backtest_options_retrieve
      description: The limits and defaults of a new backtest.
      parameters:
      - in: path
        name: strategy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - strategies
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BacktestOptions'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /strategies/{strategy_id}/deployment-options:
    get:
      operationId: strategies_deployment_options_retrieve
      description: The expiry times and contracts that a deployment would have now.
      parameters:
      - in: path
        name: strategy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - strategies
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeploymentOptions'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /strategies/{strategy_id}/duplicate:
    post:
      operationId: strategies_duplicate_create
      parameters:
      - in: path
        name: strategy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - strategies
      security:
      - accessToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Strategy'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /strategies/preview:
    post:
      operationId: strategies_preview_create
      description: Compute quantities at the last prices, and square-off times, for
        unsaved settings.
      tags:
      - strategies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PreviewStrategyRequest'
        required: true
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StrategyPreview'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /technicals:
    get:
      operationId: technicals_retrieve
      parameters:
      - in: query
        name: symbol
        schema:
          type: string
          minLength: 1
        required: true
      - in: query
        name: tf
        schema:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          minLength: 1
        required: true
      tags:
      - technicals
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Technicals'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /technicals/overview:
    get:
      operationId: technicals_overview_list
      parameters:
      - in: query
        name: segment
        schema:
          enum:
          - equity
          - currency_fut
          - commodity_fut
          type: string
          default: equity
          minLength: 1
      tags:
      - technicals
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OverviewRow'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
  /universes:
    get:
      operationId: universes_list
      tags:
      - universes
      security:
      - accessToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/UniverseOption'
          description: ''
        4XX:
          $ref: '#/components/responses/Error'
        5XX:
          $ref: '#/components/responses/Error'
components:
  schemas:
    AcknowledgeNotificationsMessage:
      type: object
      description: The device has shown these notifications, so they need no email.
      properties:
        type:
          enum:
          - acknowledge_notifications
          type: string
        device_token:
          type: string
          maxLength: 64
        notification_ids:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - device_token
      - notification_ids
      - type
    AlertSettings:
      type: object
      properties:
        is_email_fallback_enabled:
          type: boolean
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        email_fallback_delay_seconds:
          type: integer
          readOnly: true
      required:
      - email
      - email_fallback_delay_seconds
      - is_email_fallback_enabled
    AlertSettingsRequest:
      type: object
      properties:
        is_email_fallback_enabled:
          type: boolean
      required:
      - is_email_fallback_enabled
    ApiError:
      type: object
      required:
      - code
      - message
      - field_errors
      properties:
        code:
          type: string
          enum:
          - account_disabled
          - backtest_not_failed
          - bad_request
          - broker_account_in_use
          - broker_account_mismatch
          - broker_app_not_approved
          - broker_instrument_unavailable
          - broker_ip_not_registered
          - broker_login_failed
          - broker_not_linked
          - broker_rejected
          - broker_segment_disabled
          - broker_token_expired
          - broker_unavailable
          - code_expired
          - code_incorrect
          - currency_declaration_required
          - deployment_ended
          - deployment_limit_reached
          - email_already_set
          - email_in_use
          - email_unavailable
          - entry_blocked
          - exit_in_progress
          - holdings_authorisation_required
          - holdings_authorisation_unavailable
          - instrument_not_tradable
          - last_sign_in_method
          - market_closed
          - no_current_contract
          - not_authenticated
          - not_found
          - order_already_submitted
          - order_not_cancellable
          - order_unconfirmed
          - orders_still_open
          - paper_only
          - permission_denied
          - plan_expired
          - position_closed
          - price_stale
          - quota_exceeded
          - referral_code_unknown
          - referral_unavailable
          - request_too_large
          - saved_list_in_use
          - scan_failed
          - scanner_limit_reached
          - self_referral
          - server_error
          - service_unavailable
          - signal_already_executed
          - signal_expired
          - stop_loss_not_cancelled
          - stop_loss_open
          - stop_price_crossed
          - strategy_is_draft
          - throttled
          - too_many_backtests
          - validation_error
        message:
          type: string
        field_errors:
          type: object
          description: The first message for each invalid field, by dotted path.
          additionalProperties:
            type: string
    AuthenticateMessage:
      type: object
      description: The first message on a connection. The token is not part of the
        URL, which proxies log.
      properties:
        type:
          enum:
          - authenticate
          type: string
        access_token:
          type: string
          maxLength: 1000
      required:
      - access_token
      - type
    AuthenticatedMessage:
      type: object
      description: From here on, the connection receives the user's messages.
      properties:
        type:
          enum:
          - authenticated
          type: string
      required:
      - type
    Backtest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        strategy_id:
          type: string
          format: uuid
        strategy_name:
          type: string
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        side:
          enum:
          - buy
          - sell
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        slippage_pct:
          type: number
          format: double
        broker:
          enum:
          - zerodha
          - upstox
          type: string
        status:
          enum:
          - queued
          - running
          - done
          - failed
          type: string
        failure_reason:
          enum:
          - ''
          - error
          - timeout
          - no_data
          type: string
        failure_message:
          type: string
        created_at:
          type: string
          format: date-time
        started_at:
          type: string
          format: date-time
          nullable: true
        finished_at:
          type: string
          format: date-time
          nullable: true
        summary:
          allOf:
          - $ref: '#/components/schemas/BacktestSummary'
          nullable: true
      required:
      - broker
      - created_at
      - end_date
      - failure_message
      - failure_reason
      - finished_at
      - id
      - side
      - slippage_pct
      - start_date
      - started_at
      - status
      - strategy_id
      - strategy_name
      - summary
      - timeframe
    BacktestBreakdown:
      type: object
      properties:
        charges:
          $ref: '#/components/schemas/OrderCharges'
        exit_reasons:
          type: array
          items:
            $ref: '#/components/schemas/ExitReasonTotal'
        periods:
          type: array
          items:
            $ref: '#/components/schemas/BacktestPeriod'
          description: The first 70% and the last 30% of the covered time.
      required:
      - charges
      - exit_reasons
      - periods
    BacktestDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        strategy_id:
          type: string
          format: uuid
        strategy_name:
          type: string
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        side:
          enum:
          - buy
          - sell
          type: string
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
        slippage_pct:
          type: number
          format: double
        broker:
          enum:
          - zerodha
          - upstox
          type: string
        status:
          enum:
          - queued
          - running
          - done
          - failed
          type: string
        failure_reason:
          enum:
          - ''
          - error
          - timeout
          - no_data
          type: string
        failure_message:
          type: string
        created_at:
          type: string
          format: date-time
        started_at:
          type: string
          format: date-time
          nullable: true
        finished_at:
          type: string
          format: date-time
          nullable: true
        summary:
          allOf:
          - $ref: '#/components/schemas/BacktestSummary'
          nullable: true
        snapshot:
          allOf:
          - $ref: '#/components/schemas/DescribedDefinition'
          description: The strategy as it was tested.
        breakdown:
          allOf:
          - $ref: '#/components/schemas/BacktestBreakdown'
          nullable: true
        pnl_curve:
          type: array
          items:
            $ref: '#/components/schemas/PnlPoint'
        results:
          type: array
          items:
            $ref: '#/components/schemas/BacktestRow'
      required:
      - breakdown
      - broker
      - created_at
      - end_date
      - failure_message
      - failure_reason
      - finished_at
      - id
      - pnl_curve
      - results
      - side
      - slippage_pct
      - snapshot
      - start_date
      - started_at
      - status
      - strategy_id
      - strategy_name
      - summary
      - timeframe
    BacktestOptions:
      type: object
      properties:
        strategy_name:
          type: string
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        instrument_count:
          type: integer
        max_range_years:
          type: integer
        first_candle_date:
          type: string
          format: date
          nullable: true
        last_candle_date:
          type: string
          format: date
          nullable: true
        default_slippage_pct:
          type: number
          format: double
        broker:
          enum:
          - zerodha
          - upstox
          type: string
        remaining_count:
          type: integer
          nullable: true
          description: Today's quota; null if there is no limit.
      required:
      - broker
      - default_slippage_pct
      - first_candle_date
      - instrument_count
      - last_candle_date
      - max_range_years
      - remaining_count
      - strategy_name
      - timeframe
    BacktestPeriod:
      type: object
      properties:
        start_time:
          type: string
          format: date-time
        end_time:
          type: string
          format: date-time
        metrics:
          $ref: '#/components/schemas/TradeMetrics'
      required:
      - end_time
      - metrics
      - start_time
    BacktestProgressMessage:
      type: object
      description: Base class of the messages from the server to the app.
      properties:
        type:
          enum:
          - backtest_progress
          type: string
        backtest_id:
          type: string
          format: uuid
        status:
          enum:
          - queued
          - running
          - done
          - failed
          type: string
        symbol:
          type: string
          nullable: true
          description: The instrument that has just finished, if any.
      required:
      - backtest_id
      - status
      - symbol
      - type
    BacktestRow:
      type: object
      properties:
        id:
          type: string
          format: uuid
        symbol:
          type: string
        status:
          enum:
          - pending
          - done
          - skipped
          type: string
        skip_message:
          type: string
        summary:
          allOf:
          - $ref: '#/components/schemas/BacktestSummary'
          nullable: true
      required:
      - id
      - skip_message
      - status
      - summary
      - symbol
    BacktestStartRequest:
      type: object
      properties:
        strategy_id:
          type: string
          format: uuid
        start_date:
          type: string
          format: date
        end_date:
          type: string
          format: date
          description: Inclusive.
        slippage_pct:
          type: number
          format: double
          maximum: 5
          minimum: 0
          default: 0.02
      required:
      - end_date
      - start_date
      - strategy_id
    BacktestSummary:
      type: object
      properties:
        pnl:
          type: number
          format: double
          description: Net of charges and slippage.
        gross_pnl:
          type: number
          format: double
        charges:
          type: number
          format: double
        slippage:
          type: number
          format: double
        trade_count:
          type: integer
        win_rate_pct:
          type: number
          format: double
          nullable: true
        max_gain:
          type: number
          format: double
          nullable: true
        max_loss:
          type: number
          format: double
          nullable: true
        average_win:
          type: number
          format: double
          nullable: true
        average_loss:
          type: number
          format: double
          nullable: true
        profit_factor:
          type: number
          format: double
          nullable: true
        longest_winning_streak:
          type: integer
        longest_losing_streak:
          type: integer
        has_too_few_trades:
          type: boolean
          readOnly: true
        capital:
          type: number
          format: double
          description: Each tested instrument has the strategy's full capital.
        return_pct:
          type: number
          format: double
          readOnly: true
        max_drawdown_pct:
          type: number
          format: double
          description: Over several instruments, that of the worst one.
        buy_and_hold_pnl:
          type: number
          format: double
        skipped_entry_count:
          type: integer
          description: Entries whose quantity was 0.
        max_leverage:
          type: number
          format: double
          description: The largest position's value, as a multiple of the strategy's
            capital.
        warm_up_day_count:
          type: integer
          description: Days from the first candle until the entry indicators had values;
            the most of any instrument.
        first_candle_time:
          type: string
          format: date-time
        last_candle_time:
          type: string
          format: date-time
      required:
      - average_loss
      - average_win
      - buy_and_hold_pnl
      - capital
      - charges
      - first_candle_time
      - gross_pnl
      - has_too_few_trades
      - last_candle_time
      - longest_losing_streak
      - longest_winning_streak
      - max_drawdown_pct
      - max_gain
      - max_leverage
      - max_loss
      - pnl
      - profit_factor
      - return_pct
      - skipped_entry_count
      - slippage
      - trade_count
      - warm_up_day_count
      - win_rate_pct
    BacktestTrade:
      type: object
      properties:
        number:
          type: integer
          description: Counts an instrument's trades from 1.
        entry_time:
          type: string
          format: date-time
        exit_time:
          type: string
          format: date-time
        entry_price:
          type: number
          format: double
        exit_price:
          type: number
          format: double
        stop_price:
          type: number
          format: double
          description: The stop at the exit, after any trailing.
        target_price:
          type: number
          format: double
        quantity:
          type: integer
        exit_reason:
          enum:
          - exit_condition
          - stop_loss
          - trailing_stop
          - target
          - square_off
          - contract_roll
          - range_end
          type: string
        gross_pnl:
          type: number
          format: double
        charges:
          type: number
          format: double
        slippage:
          type: number
          format: double
        pnl:
          type: number
          format: double
      required:
      - charges
      - entry_price
      - entry_time
      - exit_price
      - exit_reason
      - exit_time
      - gross_pnl
      - number
      - pnl
      - quantity
      - slippage
      - stop_price
      - target_price
    BacktestTradePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/BacktestTrade'
        next_cursor:
          type: string
          nullable: true
      required:
      - next_cursor
      - results
    Bot:
      type: object
      description: One instrument of a deployment.
      properties:
        id:
          type: integer
        symbol:
          type: string
        instrument:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          description: The current contract, if `symbol` is dynamic.
        status:
          enum:
          - watching
          - entry_alerted
          - order_working
          - in_position
          - exit_alerted
          - awaiting_reset
          - blocked
          - market_closed
          - feed_stale
          - no_contract
          - stopped
          type: string
        status_message:
          type: string
        signal_id:
          type: string
          format: uuid
          nullable: true
          description: The alert that is waiting or being executed.
        position:
          allOf:
          - $ref: '#/components/schemas/DeploymentPosition'
          nullable: true
        skip_reason:
          enum:
          - ''
          - backfill
          - stale_feed
          - late
          - no_daily_candle
          - outside_entry_hours
          - max_trades
          - zero_quantity
          - contract_ending
          - not_active
          - plan_expired
          - all_paused
          - max_open_positions
          - max_order_value
          - daily_loss_limit
          type: string
          description: Of the last entry skipped since the last alert.
        skip_message:
          type: string
        skipped_candle_timestamp:
          type: integer
          nullable: true
      required:
      - id
      - instrument
      - position
      - signal_id
      - skip_message
      - skip_reason
      - skipped_candle_timestamp
      - status
      - status_message
      - symbol
    BotExplanation:
      type: object
      properties:
        bot:
          $ref: '#/components/schemas/Bot'
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        answer:
          type: string
          description: One or two sentences that answer "Why no alert?".
        candle_timestamp:
          type: integer
          nullable: true
          description: The start of the last checked candle.
        entry:
          allOf:
          - $ref: '#/components/schemas/GroupResult'
          nullable: true
          description: Null if there is no candle.
        exit:
          allOf:
          - $ref: '#/components/schemas/GroupResult'
          nullable: true
          description: Null if there is no candle or no exit condition.
        operands:
          type: array
          items:
            $ref: '#/components/schemas/Operand'
          description: The strategy's indicators, for the chart.
      required:
      - answer
      - bot
      - candle_timestamp
      - entry
      - exit
      - operands
      - timeframe
    BrokerChoiceRequest:
      type: object
      properties:
        broker:
          enum:
          - zerodha
          - upstox
          type: string
      required:
      - broker
    BrokerLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        broker_user_id:
          type: string
          readOnly: true
        broker_user_name:
          type: string
          readOnly: true
        status:
          enum:
          - active
          - expired
          type: string
          readOnly: true
        linked_at:
          type: string
          format: date-time
          readOnly: true
        token_expires_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - broker_user_id
      - broker_user_name
      - id
      - linked_at
      - status
      - token_expires_at
    BrokerPortfolio:
      type: object
      properties:
        broker:
          enum:
          - zerodha
          - upstox
          type: string
        positions:
          type: array
          items:
            $ref: '#/components/schemas/Position'
        holdings:
          type: array
          items:
            $ref: '#/components/schemas/Position'
        error_message:
          type: string
          nullable: true
          description: Set if the broker could not be read.
        is_link_expired:
          type: boolean
      required:
      - broker
      - error_message
      - holdings
      - is_link_expired
      - positions
    BrokerSignIn:
      type: object
      properties:
        broker_token:
          type: string
          description: For the phone's keychain and the `X-Broker-Token` header.
        session:
          $ref: '#/components/schemas/Session'
      required:
      - broker_token
      - session
    BrokerToken:
      type: object
      properties:
        broker_token:
          type: string
          description: For the phone's keychain and the `X-Broker-Token` header.
      required:
      - broker_token
    Candle:
      type: object
      properties:
        timestamp:
          type: integer
          description: The candle's start, in Unix seconds.
        open:
          type: number
          format: double
        high:
          type: number
          format: double
        low:
          type: number
          format: double
        close:
          type: number
          format: double
        volume:
          type: integer
      required:
      - close
      - high
      - low
      - open
      - timestamp
      - volume
    CandlePage:
      type: object
      properties:
        contract:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          description: Whose candles these are. Request older pages with its symbol.
        as_of:
          type: number
          format: double
          description: The server's time, in Unix seconds.
        candles:
          type: array
          items:
            $ref: '#/components/schemas/Candle'
          description: Closed candles, oldest first.
        forming_candle:
          allOf:
          - $ref: '#/components/schemas/Candle'
          nullable: true
          description: Only on the latest page.
        indicators:
          type: array
          items:
            $ref: '#/components/schemas/IndicatorSeries'
          description: One for each requested operand, with all its lines.
        next_before:
          type: integer
          nullable: true
      required:
      - as_of
      - candles
      - contract
      - forming_candle
      - indicators
      - next_before
    ClientMessage:
      oneOf:
      - $ref: '#/components/schemas/AcknowledgeNotificationsMessage'
      - $ref: '#/components/schemas/AuthenticateMessage'
      - $ref: '#/components/schemas/PingMessage'
      - $ref: '#/components/schemas/SubscribeQuotesMessage'
    ComparatorOption:
      type: object
      properties:
        label:
          type: string
        value:
          enum:
          - crosses_above
          - crosses_below
          - '>'
          - <
          - '>='
          - <=
          type: string
        pattern_label:
          type: string
          nullable: true
          description: The label when a pattern is compared with 0.
      required:
      - label
      - pattern_label
      - value
    Component:
      type: object
      description: One indicator of the rating. Without enough history it has no vote.
      properties:
        name:
          type: string
        value:
          type: number
          format: double
          nullable: true
        vote:
          enum:
          - buy
          - neutral
          - sell
          - null
          type: string
          nullable: true
      required:
      - name
      - value
      - vote
    Condition:
      type: object
      description: A comparison of an operand with another operand or a number.
      properties:
        left:
          $ref: '#/components/schemas/Operand'
        comparator:
          enum:
          - crosses_above
          - crosses_below
          - '>'
          - <
          - '>='
          - <=
          type: string
        right:
          oneOf:
          - $ref: '#/components/schemas/Operand'
          - type: number
            format: double
      required:
      - comparator
      - left
      - right
    ConditionDescription:
      type: object
      description: The three parts of a condition's sentence.
      properties:
        left:
          type: string
        comparator:
          type: string
        right:
          type: string
          nullable: true
          description: Null if the sentence has no right side, as for a pattern.
        error:
          type: string
          nullable: true
          description: Why the condition cannot be saved on this time frame.
        warning:
          type: string
          nullable: true
          description: A probable mistake that does not prevent saving.
      required:
      - comparator
      - error
      - left
      - right
      - warning
    ConditionGroup:
      type: object
      description: Conditions and nested groups joined by `logic`. A group without
        conditions is never true.
      properties:
        logic:
          enum:
          - AND
          - OR
          type: string
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionGroupItem'
          maxItems: 20
      required:
      - conditions
      - logic
    ConditionGroupItem:
      oneOf:
      - $ref: '#/components/schemas/Condition'
      - $ref: '#/components/schemas/NestedConditionGroup'
    ConditionGroupItemRequest:
      oneOf:
      - $ref: '#/components/schemas/ConditionRequest'
      - $ref: '#/components/schemas/NestedConditionGroupRequest'
    ConditionGroupRequest:
      type: object
      description: Conditions and nested groups joined by `logic`. A group without
        conditions is never true.
      properties:
        logic:
          enum:
          - AND
          - OR
          type: string
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionGroupItemRequest'
          maxItems: 20
      required:
      - conditions
      - logic
    ConditionRequest:
      type: object
      description: A comparison of an operand with another operand or a number.
      properties:
        left:
          $ref: '#/components/schemas/OperandRequest'
        comparator:
          enum:
          - crosses_above
          - crosses_below
          - '>'
          - <
          - '>='
          - <=
          type: string
        right:
          oneOf:
          - $ref: '#/components/schemas/OperandRequest'
          - type: number
            format: double
      required:
      - comparator
      - left
      - right
    ConditionResult:
      type: object
      description: One condition on one candle. An undefined value is null, as is
        the `right_label` of a pattern.
      properties:
        sentence:
          type: string
        left_label:
          type: string
        left_value:
          type: number
          format: double
          nullable: true
        right_label:
          type: string
          nullable: true
        right_value:
          type: number
          format: double
          nullable: true
        is_met:
          type: boolean
      required:
      - is_met
      - left_label
      - left_value
      - right_label
      - right_value
      - sentence
    CurvePoint:
      type: object
      properties:
        timestamp:
          type: integer
          description: Unix seconds.
        value:
          type: number
          format: double
      required:
      - timestamp
      - value
    DeployRequest:
      type: object
      properties:
        strategy_id:
          type: string
          format: uuid
        type:
          enum:
          - live
          - paper
          type: string
        validity:
          enum:
          - today
          - 7_days
          - 30_days
          type: string
      required:
      - strategy_id
      - type
      - validity
    Deployment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        strategy_id:
          type: string
          format: uuid
          nullable: true
        strategy_name:
          type: string
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        side:
          enum:
          - buy
          - sell
          type: string
        symbols:
          type: array
          items:
            type: string
        type:
          enum:
          - live
          - paper
          type: string
        state:
          enum:
          - active
          - paused
          - stopped
          - expired
          type: string
        validity:
          enum:
          - today
          - 7_days
          - 30_days
          type: string
        deployed_at:
          type: string
          format: date-time
        expires_at:
          type: string
          format: date-time
        stopped_at:
          type: string
          format: date-time
          nullable: true
        trade_count:
          type: integer
          description: Closed positions.
        realised_pnl:
          type: number
          format: double
          description: Of the closed positions, net of charges.
        pnl:
          type: number
          format: double
          description: '`realised_pnl` plus the `pnl` of each open position.'
        open_positions:
          type: array
          items:
            $ref: '#/components/schemas/PositionSummary'
          description: Empty once the deployment is stopped.
      required:
      - deployed_at
      - expires_at
      - id
      - open_positions
      - pnl
      - realised_pnl
      - side
      - state
      - stopped_at
      - strategy_id
      - strategy_name
      - symbols
      - timeframe
      - trade_count
      - type
      - validity
    DeploymentDetail:
      type: object
      properties:
        deployment:
          $ref: '#/components/schemas/Deployment'
        snapshot:
          $ref: '#/components/schemas/DescribedDefinition'
        is_strategy_changed:
          type: boolean
          description: The strategy was edited after this deployment.
        bots:
          type: array
          items:
            $ref: '#/components/schemas/Bot'
      required:
      - bots
      - deployment
      - is_strategy_changed
      - snapshot
    DeploymentOptions:
      type: object
      properties:
        active_count:
          type: integer
        max_active_count:
          type: integer
        monitoring_count:
          type: integer
          description: Deployments that can still raise an alert.
        validities:
          type: array
          items:
            $ref: '#/components/schemas/ValidityOption'
        dynamic_contracts:
          type: array
          items:
            $ref: '#/components/schemas/ResolvedContract'
      required:
      - active_count
      - dynamic_contracts
      - max_active_count
      - monitoring_count
      - validities
    DeploymentPosition:
      type: object
      description: What one entry signal bought or sold.
      properties:
        id:
          type: string
          format: uuid
        instrument:
          $ref: '#/components/schemas/Instrument'
        side:
          enum:
          - buy
          - sell
          type: string
        broker:
          enum:
          - zerodha
          - upstox
          - null
          type: string
          nullable: true
          description: Null on paper.
        product:
          enum:
          - intraday
          - overnight
          type: string
        open_quantity:
          type: integer
        stop_order:
          allOf:
          - $ref: '#/components/schemas/Order'
          nullable: true
          description: The working stop-loss order at the broker.
        closed_at:
          type: string
          format: date-time
          nullable: true
        last_price:
          type: number
          format: double
        pnl:
          type: number
          format: double
          description: Net of charges, as if the open quantity closed at `last_price`.
        deployment_id:
          type: string
          format: uuid
        bot_id:
          type: integer
        is_paper:
          type: boolean
        paper_position_id:
          type: string
          format: uuid
          nullable: true
        quantity:
          type: integer
        entry_price:
          type: number
          format: double
        opened_at:
          type: string
          format: date-time
        stop_price:
          type: number
          format: double
        target_price:
          type: number
          format: double
        has_stop_trailed:
          type: boolean
        deadline_timestamp:
          type: integer
          nullable: true
          description: The square-off, roll or expiry time.
        deadline_reason:
          enum:
          - ''
          - entry_condition
          - exit_condition
          - stop_loss
          - trailing_stop
          - target
          - square_off
          - contract_roll
          - contract_expiry
          type: string
        is_monitored:
          type: boolean
          description: False once it is closed or its deployment is stopped.
        exit_price:
          type: number
          format: double
          nullable: true
        exit_reason:
          enum:
          - ''
          - entry_condition
          - exit_condition
          - stop_loss
          - trailing_stop
          - target
          - square_off
          - contract_roll
          - contract_expiry
          type: string
          description: Blank if no alert closed it.
        charges:
          type: number
          format: double
          description: Estimated, for the exited quantity.
      required:
      - bot_id
      - broker
      - charges
      - closed_at
      - deadline_reason
      - deadline_timestamp
      - deployment_id
      - entry_price
      - exit_price
      - exit_reason
      - has_stop_trailed
      - id
      - instrument
      - is_monitored
      - is_paper
      - last_price
      - open_quantity
      - opened_at
      - paper_position_id
      - pnl
      - product
      - quantity
      - side
      - stop_order
      - stop_price
      - target_price
    DeploymentSummary:
      type: object
      properties:
        active_count:
          type: integer
        max_active_count:
          type: integer
        monitoring_count:
          type: integer
          description: Deployments that can still raise an alert.
      required:
      - active_count
      - max_active_count
      - monitoring_count
    DeploymentUpdatedMessage:
      type: object
      description: A deployment or one of its positions changed. A new signal is announced
        by its notification instead.
      properties:
        type:
          enum:
          - deployment_updated
          type: string
        deployment_id:
          type: string
          format: uuid
      required:
      - deployment_id
      - type
    DescribedDefinition:
      type: object
      description: A definition with the sentences of its conditions. It also reads
        a snapshot.
      properties:
        name:
          type: string
          readOnly: true
        mode:
          enum:
          - basic
          - advanced
          type: string
          readOnly: true
        instruments:
          type: array
          items:
            type: string
            maxLength: 40
          readOnly: true
        side:
          enum:
          - buy
          - sell
          type: string
          readOnly: true
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          readOnly: true
        holding_mode:
          enum:
          - intraday
          - overnight
          type: string
          readOnly: true
        entry:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        exit:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        stop_loss_pct:
          type: number
          format: double
          readOnly: true
        target_pct:
          type: number
          format: double
          readOnly: true
        trailing_stop_pct:
          type: number
          format: double
          readOnly: true
          nullable: true
        sizing:
          enum:
          - fixed_qty
          - capital_pct
          - risk_pct
          type: string
          readOnly: true
        sizing_value:
          type: number
          format: double
          readOnly: true
          nullable: true
        quantity:
          type: integer
          readOnly: true
          nullable: true
        capital:
          type: number
          format: double
          readOnly: true
        max_trades_per_day:
          type: integer
          readOnly: true
          nullable: true
        entry_start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        entry_end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        square_off_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        entry_description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
        exit_description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
      required:
      - capital
      - entry
      - entry_description
      - entry_end_time
      - entry_start_time
      - exit
      - exit_description
      - holding_mode
      - instruments
      - max_trades_per_day
      - mode
      - name
      - quantity
      - side
      - sizing
      - sizing_value
      - square_off_time
      - stop_loss_pct
      - target_pct
      - timeframe
      - trailing_stop_pct
    DisplayNameRequest:
      type: object
      properties:
        display_name:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - display_name
    DraftConditionRequest:
      type: object
      properties:
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        condition:
          $ref: '#/components/schemas/ConditionRequest'
      required:
      - condition
      - timeframe
    EmailAddressRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    ExitReasonTotal:
      type: object
      properties:
        exit_reason:
          enum:
          - exit_condition
          - stop_loss
          - trailing_stop
          - target
          - square_off
          - contract_roll
          - range_end
          type: string
        trade_count:
          type: integer
        pnl:
          type: number
          format: double
      required:
      - exit_reason
      - pnl
      - trade_count
    FeedHealth:
      type: object
      properties:
        exchange:
          enum:
          - NSE
          - CDS
          - MCX
          type: string
        is_healthy:
          type: boolean
        age_seconds:
          type: number
          format: double
          nullable: true
          description: Null until the feed has received a price.
      required:
      - age_seconds
      - exchange
      - is_healthy
    Funds:
      type: object
      properties:
        available:
          type: number
          format: double
        used:
          type: number
          format: double
      required:
      - available
      - used
    GoLiveRequest:
      type: object
      properties:
        live_interval_min:
          enum:
          - 5
          - 15
          - 30
          - 60
          type: integer
        notifies_only_new:
          type: boolean
          default: false
      required:
      - live_interval_min
    GroupDescription:
      type: object
      description: 'A group in a trader''s words: as one sentence, and as one line
        for each condition or nested group.'
      properties:
        logic:
          enum:
          - AND
          - OR
          type: string
        sentence:
          type: string
        lines:
          type: array
          items:
            type: string
      required:
      - lines
      - logic
      - sentence
    GroupRating:
      type: object
      properties:
        rating:
          enum:
          - strong_sell
          - sell
          - neutral
          - buy
          - strong_buy
          - null
          type: string
          nullable: true
        buy_count:
          type: integer
        neutral_count:
          type: integer
        sell_count:
          type: integer
        components:
          type: array
          items:
            $ref: '#/components/schemas/Component'
      required:
      - buy_count
      - components
      - neutral_count
      - rating
      - sell_count
    GroupResult:
      type: object
      properties:
        sentence:
          type: string
        is_met:
          type: boolean
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionResult'
      required:
      - conditions
      - is_met
      - sentence
    HealthReport:
      type: object
      properties:
        is_healthy:
          type: boolean
        is_database_reachable:
          type: boolean
        is_redis_reachable:
          type: boolean
        feeds:
          type: array
          items:
            $ref: '#/components/schemas/FeedHealth'
          description: Empty while PostgreSQL or Redis is unreachable.
        queues:
          type: array
          items:
            $ref: '#/components/schemas/QueueHealth'
          description: Empty while Redis is unreachable.
      required:
      - feeds
      - is_database_reachable
      - is_healthy
      - is_redis_reachable
      - queues
    HostedPage:
      type: object
      properties:
        url:
          type: string
          description: The address to open in the web view.
        redirect_url:
          type: string
          description: The page ends by navigating to exactly this address plus a
            query.
      required:
      - redirect_url
      - url
    InboxSummary:
      type: object
      properties:
        unread_count:
          type: integer
      required:
      - unread_count
    Indicator:
      type: object
      properties:
        key:
          type: string
        name:
          type: string
        short_name:
          type: string
        description:
          type: string
        params:
          type: array
          items:
            $ref: '#/components/schemas/IndicatorParameter'
        outputs:
          type: array
          items:
            $ref: '#/components/schemas/IndicatorOutput'
        default_source:
          type: string
          nullable: true
          description: Null if the indicator takes no `source`.
        levels:
          type: array
          items:
            type: number
            format: double
          description: Commonly used thresholds.
        is_overlay:
          type: boolean
          description: Whether a chart draws it over the candles instead of in a pane.
        is_pattern:
          type: boolean
        is_cumulative:
          type: boolean
        is_candle_field:
          type: boolean
          readOnly: true
      required:
      - default_source
      - description
      - is_candle_field
      - is_cumulative
      - is_overlay
      - is_pattern
      - key
      - levels
      - name
      - outputs
      - params
      - short_name
    IndicatorCatalogue:
      type: object
      description: Everything that the condition editor offers.
      properties:
        categories:
          type: array
          items:
            $ref: '#/components/schemas/IndicatorCategory'
        popular_keys:
          type: array
          items:
            type: string
        comparators:
          type: array
          items:
            $ref: '#/components/schemas/ComparatorOption'
        timeframes:
          type: array
          items:
            $ref: '#/components/schemas/TimeframeOption'
        offset:
          $ref: '#/components/schemas/IndicatorParameter'
        scale_factor:
          $ref: '#/components/schemas/IndicatorParameter'
        constant:
          $ref: '#/components/schemas/IndicatorParameter'
        max_condition_count:
          type: integer
      required:
      - categories
      - comparators
      - constant
      - max_condition_count
      - offset
      - popular_keys
      - scale_factor
      - timeframes
    IndicatorCategory:
      type: object
      properties:
        name:
          type: string
        indicators:
          type: array
          items:
            $ref: '#/components/schemas/Indicator'
      required:
      - indicators
      - name
    IndicatorLine:
      type: object
      properties:
        name:
          type: string
        shape:
          enum:
          - line
          - histogram
          - dots
          type: string
        values:
          type: array
          items:
            type: number
            format: double
            nullable: true
          description: One for each candle.
      required:
      - name
      - shape
      - values
    IndicatorOutput:
      type: object
      properties:
        label:
          type: string
        key:
          type: string
        plot:
          enum:
          - line
          - histogram
          - dots
          - none
          type: string
      required:
      - key
      - label
      - plot
    IndicatorParameter:
      type: object
      properties:
        label:
          type: string
        name:
          type: string
        type:
          enum:
          - integer
          - decimal
          type: string
          readOnly: true
        default:
          type: number
          format: double
        minimum:
          type: number
          format: double
        maximum:
          type: number
          format: double
      required:
      - default
      - label
      - maximum
      - minimum
      - name
      - type
    IndicatorSeries:
      type: object
      properties:
        name:
          type: string
        is_overlay:
          type: boolean
        lines:
          type: array
          items:
            $ref: '#/components/schemas/IndicatorLine'
        error:
          type: string
          nullable: true
          description: Why the indicator has no lines on this time frame.
      required:
      - error
      - is_overlay
      - lines
      - name
    Instrument:
      type: object
      properties:
        symbol:
          type: string
          readOnly: true
        name:
          type: string
          readOnly: true
        exchange:
          enum:
          - NSE
          - CDS
          - MCX
          type: string
          readOnly: true
        segment:
          enum:
          - equity
          - currency_fut
          - commodity_fut
          type: string
          readOnly: true
        sector:
          type: string
          readOnly: true
        expiry:
          type: string
          format: date
          readOnly: true
          nullable: true
        is_dynamic:
          type: boolean
          readOnly: true
        lot_size:
          type: integer
          readOnly: true
          description: For display. Futures are ordered in lots.
        tick_size:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        price_decimals:
          type: integer
          readOnly: true
        contract_multiplier:
          type: integer
          readOnly: true
          description: Rupees of P&L per lot and price point.
      required:
      - contract_multiplier
      - exchange
      - expiry
      - is_dynamic
      - lot_size
      - name
      - price_decimals
      - sector
      - segment
      - symbol
      - tick_size
    InstrumentGroup:
      type: object
      properties:
        kind:
          enum:
          - index
          - sector
          type: string
        name:
          type: string
          maxLength: 100
        member_count:
          type: integer
      required:
      - kind
      - member_count
      - name
    InstrumentReport:
      type: object
      properties:
        backtest:
          $ref: '#/components/schemas/Backtest'
        symbol:
          type: string
        segment:
          enum:
          - equity
          - currency_fut
          - commodity_fut
          type: string
        summary:
          $ref: '#/components/schemas/BacktestSummary'
        breakdown:
          $ref: '#/components/schemas/BacktestBreakdown'
        equity:
          type: array
          items:
            $ref: '#/components/schemas/CurvePoint'
        drawdown:
          type: array
          items:
            $ref: '#/components/schemas/CurvePoint'
          description: 'The change from the previous peak, in percent: 0 or less.'
      required:
      - backtest
      - breakdown
      - drawdown
      - equity
      - segment
      - summary
      - symbol
    IntervalForecast:
      type: object
      properties:
        live_interval_min:
          enum:
          - 5
          - 15
          - 30
          - 60
          type: integer
        first_run_at:
          type: string
          format: date-time
        session_run_count:
          type: integer
        quota_ends_at:
          type: string
          format: date-time
          nullable: true
          description: The first live run that the quota would refuse within two sessions.
      required:
      - first_run_at
      - live_interval_min
      - quota_ends_at
      - session_run_count
    LastScanRun:
      type: object
      properties:
        id:
          type: string
          format: uuid
        ran_at:
          type: string
          format: date-time
        match_count:
          type: integer
        new_match_count:
          type: integer
      required:
      - id
      - match_count
      - new_match_count
      - ran_at
    LiveForecast:
      type: object
      properties:
        daily_limit:
          type: integer
          nullable: true
        used_count:
          type: integer
        other_live_count:
          type: integer
          description: The user's other live scanners, which share the quota.
        intervals:
          type: array
          items:
            $ref: '#/components/schemas/IntervalForecast'
      required:
      - daily_limit
      - intervals
      - other_live_count
      - used_count
    LoginGrantRequest:
      type: object
      properties:
        state:
          type: string
          minLength: 1
          maxLength: 256
        verifier:
          type: string
          minLength: 1
          maxLength: 256
        code:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - code
      - state
      - verifier
    MarkAllReadRequest:
      type: object
      properties:
        until:
          type: string
          format: date-time
          description: '`created_at` of the newest notification that the user has
            seen.'
      required:
      - until
    NestedConditionGroup:
      type: object
      description: A group inside a group.
      properties:
        logic:
          enum:
          - AND
          - OR
          type: string
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/Condition'
          maxItems: 20
      required:
      - conditions
      - logic
    NestedConditionGroupRequest:
      type: object
      description: A group inside a group.
      properties:
        logic:
          enum:
          - AND
          - OR
          type: string
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionRequest'
          maxItems: 20
      required:
      - conditions
      - logic
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        kind:
          enum:
          - entry
          - exit
          - scan
          - warning
          - info
          type: string
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        link:
          type: string
          readOnly: true
          description: The niyam:// URL that the notification opens.
        is_paper:
          type: boolean
          readOnly: true
        is_read:
          type: boolean
          readOnly: true
      required:
      - body
      - created_at
      - id
      - is_paper
      - is_read
      - kind
      - link
      - title
    NotificationsMessage:
      type: object
      description: Notifications to show, oldest first. One that is not acknowledged
        is sent again.
      properties:
        type:
          enum:
          - notifications
          type: string
        notifications:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
      required:
      - notifications
      - type
    Operand:
      type: object
      description: One output of an indicator. An absent field has the catalogue's
        default.
      properties:
        key:
          type: string
          description: An indicator's key in `GET /indicators`.
        params:
          type: object
          additionalProperties:
            type: number
            format: double
        output:
          type: string
        offset:
          type: integer
          maximum: 500
          minimum: 0
        scale_factor:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        source:
          $ref: '#/components/schemas/SourceOperand'
      required:
      - key
    OperandRequest:
      type: object
      description: One output of an indicator. An absent field has the catalogue's
        default.
      properties:
        key:
          type: string
          minLength: 1
          description: An indicator's key in `GET /indicators`.
        params:
          type: object
          additionalProperties:
            type: number
            format: double
        output:
          type: string
          minLength: 1
        offset:
          type: integer
          maximum: 500
          minimum: 0
        scale_factor:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        source:
          $ref: '#/components/schemas/SourceOperandRequest'
      required:
      - key
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
        source:
          enum:
          - manual
          - signal
          - scan
          type: string
          readOnly: true
        is_paper:
          type: boolean
          readOnly: true
        is_exit:
          type: boolean
          readOnly: true
        broker:
          enum:
          - zerodha
          - upstox
          - null
          type: string
          nullable: true
          readOnly: true
        broker_order_id:
          type: string
          readOnly: true
        symbol:
          type: string
          readOnly: true
        instrument:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          readOnly: true
        side:
          enum:
          - buy
          - sell
          type: string
          readOnly: true
        product:
          enum:
          - intraday
          - overnight
          type: string
          readOnly: true
        order_type:
          enum:
          - market
          - limit
          - stop_loss
          type: string
          readOnly: true
        requested_quantity:
          type: integer
          readOnly: true
        quantity:
          type: integer
          readOnly: true
        limit_price:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        trigger_price:
          type: number
          format: double
          maximum: 100000000
          minimum: -100000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        status:
          enum:
          - pending
          - open
          - complete
          - rejected
          - cancelled
          type: string
          readOnly: true
        status_message:
          type: string
          readOnly: true
        is_outcome_unknown:
          type: boolean
          readOnly: true
        is_cancellable:
          type: boolean
          readOnly: true
        filled_quantity:
          type: integer
          readOnly: true
        average_price:
          type: number
          format: double
          readOnly: true
          nullable: true
      required:
      - average_price
      - broker
      - broker_order_id
      - created_at
      - filled_quantity
      - id
      - instrument
      - is_cancellable
      - is_exit
      - is_outcome_unknown
      - is_paper
      - limit_price
      - order_type
      - product
      - quantity
      - requested_quantity
      - side
      - source
      - status
      - status_message
      - symbol
      - trigger_price
    OrderBookSummary:
      type: object
      properties:
        working_count:
          type: integer
        live:
          $ref: '#/components/schemas/OrderTotals'
        paper:
          $ref: '#/components/schemas/OrderTotals'
      required:
      - live
      - paper
      - working_count
    OrderCharges:
      type: object
      properties:
        brokerage:
          type: number
          format: double
        transaction_tax:
          type: number
          format: double
        exchange_fee:
          type: number
          format: double
        sebi_fee:
          type: number
          format: double
        stamp_duty:
          type: number
          format: double
        gst:
          type: number
          format: double
        depository_fee:
          type: number
          format: double
        total:
          type: number
          format: double
      required:
      - brokerage
      - depository_fee
      - exchange_fee
      - gst
      - sebi_fee
      - stamp_duty
      - total
      - transaction_tax
    OrderDraftRequest:
      type: object
      description: Its `validated_data` is an `OrderDraft`.
      properties:
        broker:
          enum:
          - zerodha
          - upstox
          type: string
        symbol:
          type: string
          minLength: 1
        side:
          enum:
          - buy
          - sell
          type: string
        product:
          enum:
          - intraday
          - overnight
          type: string
        quantity:
          type: integer
          maximum: 10000000
          minimum: 1
          description: Shares, or lots of a future.
        limit_price:
          type: number
          format: double
          maximum: 100000000
          minimum: 0.0001
          exclusiveMaximum: true
          nullable: true
        is_exit:
          type: boolean
          default: false
          description: An exit is reduced to the position at the broker.
        idempotency_key:
          type: string
          minLength: 8
          maxLength: 64
          pattern: ^[A-Za-z0-9_-]+$
        order_type:
          enum:
          - market
          - limit
          type: string
        source:
          enum:
          - manual
          - scan
          type: string
          default: manual
        has_currency_exposure:
          type: boolean
          default: false
      required:
      - broker
      - idempotency_key
      - order_type
      - product
      - quantity
      - side
      - symbol
    OrderPreview:
      type: object
      properties:
        instrument:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          description: The current contract, if the requested symbol is dynamic.
        quote:
          allOf:
          - $ref: '#/components/schemas/Quote'
          nullable: true
        order_value:
          type: number
          format: double
          nullable: true
        charges:
          allOf:
          - $ref: '#/components/schemas/OrderCharges'
          nullable: true
        suggested_quantity:
          type: integer
          nullable: true
        refusal_message:
          type: string
          nullable: true
          description: Why no order can be placed now.
        needs_currency_declaration:
          type: boolean
        cancels_stop_loss:
          type: boolean
      required:
      - cancels_stop_loss
      - charges
      - instrument
      - needs_currency_declaration
      - order_value
      - quote
      - refusal_message
      - suggested_quantity
    OrderPreviewInputRequest:
      type: object
      properties:
        broker:
          enum:
          - zerodha
          - upstox
          type: string
        symbol:
          type: string
          minLength: 1
        side:
          enum:
          - buy
          - sell
          type: string
        product:
          enum:
          - intraday
          - overnight
          type: string
        quantity:
          type: integer
          maximum: 10000000
          minimum: 1
        limit_price:
          type: number
          format: double
          maximum: 100000000
          minimum: 0.0001
          exclusiveMaximum: true
          nullable: true
        is_exit:
          type: boolean
          default: false
          description: An exit is reduced to the position at the broker.
        sizing:
          $ref: '#/components/schemas/OrderSizingRequest'
      required:
      - broker
      - product
      - side
      - symbol
    OrderSizingRequest:
      type: object
      properties:
        mode:
          enum:
          - capital_pct
          - risk_pct
          type: string
        capital:
          type: number
          format: double
          maximum: 10000000000
          minimum: 1
        sizing_value:
          type: number
          format: double
          maximum: 100
          minimum: 0.01
        stop_loss_pct:
          type: number
          format: double
          maximum: 50
          minimum: 0.1
      required:
      - capital
      - mode
      - sizing_value
      - stop_loss_pct
    OrderTotals:
      type: object
      properties:
        order_count:
          type: integer
        traded_value:
          type: number
          format: double
      required:
      - order_count
      - traded_value
    OrderUpdatedMessage:
      type: object
      description: An order was created or changed. Messages can arrive out of order,
        so the app reads the state from the API.
      properties:
        type:
          enum:
          - order_updated
          type: string
        order_id:
          type: string
          format: uuid
        is_paper:
          type: boolean
      required:
      - is_paper
      - order_id
      - type
    OverviewRow:
      type: object
      properties:
        instrument:
          $ref: '#/components/schemas/Instrument'
        quote:
          allOf:
          - $ref: '#/components/schemas/Quote'
          nullable: true
        rating:
          enum:
          - strong_sell
          - sell
          - neutral
          - buy
          - strong_buy
          - null
          type: string
          nullable: true
          description: On 1D candles.
        score:
          type: number
          format: double
          maximum: 1
          minimum: -1
          nullable: true
        closes:
          type: array
          items:
            type: number
            format: double
          description: The latest 1D closes, oldest first.
      required:
      - closes
      - instrument
      - quote
      - rating
      - score
    PaginatedBacktestList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Backtest'
        next_cursor:
          type: string
          nullable: true
    PaginatedDeploymentList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Deployment'
        next_cursor:
          type: string
          nullable: true
    PaginatedDeploymentPositionList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DeploymentPosition'
        next_cursor:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next_cursor:
          type: string
          nullable: true
    PaginatedOrderList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Order'
        next_cursor:
          type: string
          nullable: true
    PaginatedScanRunSummaryList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ScanRunSummary'
        next_cursor:
          type: string
          nullable: true
    PaginatedScannerList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Scanner'
        next_cursor:
          type: string
          nullable: true
    PaginatedSignalList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Signal'
        next_cursor:
          type: string
          nullable: true
    PaginatedStrategyList:
      type: object
      required:
      - results
      - next_cursor
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Strategy'
        next_cursor:
          type: string
          nullable: true
    PaperExit:
      type: object
      properties:
        exit_price:
          type: number
          format: double
        charges:
          type: number
          format: double
        pnl:
          type: number
          format: double
      required:
      - charges
      - exit_price
      - pnl
    PaperPortfolio:
      type: object
      properties:
        positions:
          type: array
          items:
            $ref: '#/components/schemas/PaperPosition'
        realised_pnl_today:
          type: number
          format: double
        realised_pnl_total:
          type: number
          format: double
      required:
      - positions
      - realised_pnl_today
      - realised_pnl_total
    PaperPosition:
      type: object
      properties:
        quantity:
          type: integer
          description: Shares or lots. Negative when short, and 0 when closed today.
        average_price:
          type: number
          format: double
        last_price:
          type: number
          format: double
        pnl:
          type: number
          format: double
          description: At `last_price`. It changes by `quantity * multiplier` per
            rupee.
        id:
          type: string
          format: uuid
        symbol:
          type: string
        instrument:
          $ref: '#/components/schemas/Instrument'
        product:
          enum:
          - intraday
          - overnight
          type: string
        multiplier:
          type: number
          format: double
        charges:
          type: number
          format: double
          description: Of both sides. `pnl` is net of them.
        opened_at:
          type: string
          format: date-time
      required:
      - average_price
      - charges
      - id
      - instrument
      - last_price
      - multiplier
      - opened_at
      - pnl
      - product
      - quantity
      - symbol
    PartnerBroker:
      type: object
      properties:
        broker:
          enum:
          - zerodha
          - upstox
          type: string
        segments:
          type: array
          items:
            enum:
            - equity
            - currency_fut
            - commodity_fut
            type: string
          description: The segments in which it accepts orders.
        link:
          allOf:
          - $ref: '#/components/schemas/BrokerLink'
          nullable: true
      required:
      - broker
      - link
      - segments
    PastedSymbols:
      type: object
      properties:
        symbols:
          type: array
          items:
            type: string
        unknown_entries:
          type: array
          items:
            type: string
      required:
      - symbols
      - unknown_entries
    PastedTextRequest:
      type: object
      properties:
        text:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - text
    PingMessage:
      type: object
      description: Lets the app detect a connection that a mobile network dropped
        silently.
      properties:
        type:
          enum:
          - ping
          type: string
      required:
      - type
    Plan:
      type: object
      properties:
        state:
          enum:
          - trial
          - paid
          - expired
          type: string
        trial_ends_at:
          type: string
          format: date-time
        ends_at:
          type: string
          format: date-time
          nullable: true
          description: Null if the plan has no end, or an operator ended it.
        remaining_day_count:
          type: integer
          nullable: true
          description: Days until `ends_at`, rounded up.
      required:
      - ends_at
      - remaining_day_count
      - state
      - trial_ends_at
    PnlPoint:
      type: object
      properties:
        timestamp:
          type: integer
          description: Unix seconds.
        value:
          type: number
          format: double
        drawdown_pct:
          type: number
          format: double
          description: The fall of the combined equity from its previous peak.
      required:
      - drawdown_pct
      - timestamp
      - value
    PongMessage:
      type: object
      description: The reply to a ping.
      properties:
        type:
          enum:
          - pong
          type: string
      required:
      - type
    Position:
      type: object
      properties:
        quantity:
          type: integer
          description: Shares or lots. Negative when short, and 0 when closed today.
        average_price:
          type: number
          format: double
        last_price:
          type: number
          format: double
        pnl:
          type: number
          format: double
          description: At `last_price`. It changes by `quantity * multiplier` per
            rupee.
        symbol:
          type: string
        exchange:
          type: string
        instrument:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          nullable: true
        product:
          enum:
          - intraday
          - overnight
          - null
          type: string
          nullable: true
        multiplier:
          type: number
          format: double
        exit_quantity:
          type: integer
          description: 0 if it cannot be exited through Niyam.
      required:
      - average_price
      - exchange
      - exit_quantity
      - instrument
      - last_price
      - multiplier
      - pnl
      - product
      - quantity
      - symbol
    PositionSummary:
      type: object
      description: 'What a deployment needs of a position: enough to name it and to
        follow its P&L.'
      properties:
        id:
          type: string
          format: uuid
        instrument:
          $ref: '#/components/schemas/Instrument'
        side:
          enum:
          - buy
          - sell
          type: string
        broker:
          enum:
          - zerodha
          - upstox
          - null
          type: string
          nullable: true
          description: Null on paper.
        product:
          enum:
          - intraday
          - overnight
          type: string
        open_quantity:
          type: integer
        stop_order:
          allOf:
          - $ref: '#/components/schemas/Order'
          nullable: true
          description: The working stop-loss order at the broker.
        closed_at:
          type: string
          format: date-time
          nullable: true
        last_price:
          type: number
          format: double
        pnl:
          type: number
          format: double
          description: Net of charges, as if the open quantity closed at `last_price`.
      required:
      - broker
      - closed_at
      - id
      - instrument
      - last_price
      - open_quantity
      - pnl
      - product
      - side
      - stop_order
    PreviewStrategyRequest:
      type: object
      description: The rules that decide a position's quantity and square-off time.
      properties:
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        holding_mode:
          enum:
          - intraday
          - overnight
          type: string
          default: intraday
        square_off_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        stop_loss_pct:
          type: number
          format: double
          maximum: 50
          minimum: 0.1
        sizing:
          enum:
          - fixed_qty
          - capital_pct
          - risk_pct
          type: string
          default: fixed_qty
        sizing_value:
          type: number
          format: double
          maximum: 100
          minimum: 0.1
          nullable: true
        quantity:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
        capital:
          type: number
          format: double
          maximum: 10000000000
          minimum: 1
          default: 100000.0
        instruments:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 50
      required:
      - instruments
      - stop_loss_pct
      - timeframe
    QuantityPreview:
      type: object
      description: The position that would open at the last price. The figures are
        null if the instrument has no price.
      properties:
        instrument:
          $ref: '#/components/schemas/Instrument'
        last_price:
          type: number
          format: double
          nullable: true
        quantity:
          type: integer
          nullable: true
          description: Shares, or lots of a future.
        position_value:
          type: number
          format: double
          nullable: true
      required:
      - instrument
      - last_price
      - position_value
      - quantity
    QueueHealth:
      type: object
      properties:
        name:
          type: string
        is_healthy:
          type: boolean
        delay_seconds:
          type: number
          format: double
          nullable: true
          description: Null until a worker has run a probe.
      required:
      - delay_seconds
      - is_healthy
      - name
    QuotaUsage:
      type: object
      properties:
        used_count:
          type: integer
        limit:
          type: integer
          nullable: true
          description: Null if the plan has no limit.
      required:
      - limit
      - used_count
    Quote:
      type: object
      properties:
        symbol:
          type: string
        last_price:
          type: number
          format: double
        previous_close:
          type: number
          format: double
          nullable: true
        timestamp:
          type: number
          format: double
          description: The time of the price, in Unix seconds.
        state:
          enum:
          - live
          - closed
          - stale
          type: string
      required:
      - last_price
      - previous_close
      - state
      - symbol
      - timestamp
    QuotesMessage:
      type: object
      description: The quotes of newly subscribed symbols, and those that have changed.
        At most four are sent in a second.
      properties:
        type:
          enum:
          - quotes
          type: string
        quotes:
          type: array
          items:
            $ref: '#/components/schemas/Quote'
      required:
      - quotes
      - type
    ReferralCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          pattern: ^[A-Za-z0-9]{8}$
      required:
      - code
    ReferralSummary:
      type: object
      properties:
        code:
          type: string
        reward_day_count:
          type: integer
        rewarded_count:
          type: integer
        pending_count:
          type: integer
          description: Referees who have not linked a broker yet.
        can_enter_code:
          type: boolean
        entered_code_status:
          enum:
          - pending
          - rewarded
          - null
          type: string
          nullable: true
          description: Null if the user has entered no code.
      required:
      - can_enter_code
      - code
      - entered_code_status
      - pending_count
      - reward_day_count
      - rewarded_count
    RefreshTokenRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh_token
    ResolvedContract:
      type: object
      properties:
        symbol:
          type: string
        contract:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          nullable: true
      required:
      - contract
      - symbol
    RiskLimits:
      type: object
      description: Null means no limit.
      properties:
        is_paused:
          type: boolean
          description: Pause all.
        max_open_positions:
          type: integer
          maximum: 1000
          minimum: 1
          nullable: true
        max_order_value:
          type: number
          format: double
          maximum: 10000000000
          minimum: 1
          nullable: true
        daily_loss_limit:
          type: number
          format: double
          maximum: 10000000000
          minimum: 1
          nullable: true
      required:
      - daily_loss_limit
      - is_paused
      - max_open_positions
      - max_order_value
    RiskLimitsRequest:
      type: object
      description: Null means no limit.
      properties:
        is_paused:
          type: boolean
          description: Pause all.
        max_open_positions:
          type: integer
          maximum: 1000
          minimum: 1
          nullable: true
        max_order_value:
          type: number
          format: double
          maximum: 10000000000
          minimum: 1
          nullable: true
        daily_loss_limit:
          type: number
          format: double
          maximum: 10000000000
          minimum: 1
          nullable: true
      required:
      - daily_loss_limit
      - is_paused
      - max_open_positions
      - max_order_value
    RiskOverview:
      type: object
      properties:
        live:
          $ref: '#/components/schemas/RiskStatus'
        paper:
          $ref: '#/components/schemas/RiskStatus'
      required:
      - live
      - paper
    RiskStatus:
      type: object
      properties:
        limits:
          $ref: '#/components/schemas/RiskLimits'
        open_position_count:
          type: integer
          description: Includes working entry orders.
        daily_pnl:
          type: number
          format: double
          description: Positions closed today, plus the open positions' total if a
            loss.
        block_message:
          type: string
          nullable: true
          description: The limit that blocks every entry now.
      required:
      - block_message
      - daily_pnl
      - limits
      - open_position_count
    SaveListRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        symbols:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 500
      required:
      - name
      - symbols
    SaveScannerRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        universe:
          $ref: '#/components/schemas/UniverseRequest'
        conditions:
          $ref: '#/components/schemas/ConditionGroupRequest'
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
      required:
      - conditions
      - name
      - timeframe
      - universe
    SaveStrategyRequest:
      type: object
      description: The rules that decide a position's quantity and square-off time.
      properties:
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        holding_mode:
          enum:
          - intraday
          - overnight
          type: string
          default: intraday
        square_off_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        stop_loss_pct:
          type: number
          format: double
          maximum: 50
          minimum: 0.1
        sizing:
          enum:
          - fixed_qty
          - capital_pct
          - risk_pct
          type: string
          default: fixed_qty
        sizing_value:
          type: number
          format: double
          maximum: 100
          minimum: 0.1
          nullable: true
        quantity:
          type: integer
          maximum: 1000000
          minimum: 1
          nullable: true
        capital:
          type: number
          format: double
          maximum: 10000000000
          minimum: 1
          default: 100000.0
        side:
          enum:
          - buy
          - sell
          type: string
          default: buy
        entry:
          $ref: '#/components/schemas/ConditionGroupRequest'
        exit:
          $ref: '#/components/schemas/ConditionGroupRequest'
        target_pct:
          type: number
          format: double
          maximum: 100
          minimum: 0.1
        trailing_stop_pct:
          type: number
          format: double
          maximum: 50
          minimum: 0.1
          nullable: true
        max_trades_per_day:
          type: integer
          maximum: 1000
          minimum: 1
          nullable: true
        entry_start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        entry_end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          nullable: true
        name:
          type: string
          minLength: 1
          maxLength: 60
        mode:
          enum:
          - basic
          - advanced
          type: string
        instruments:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 40
          maxItems: 50
        is_draft:
          type: boolean
          default: false
          description: A draft may be incomplete, and cannot run.
      required:
      - entry
      - instruments
      - mode
      - name
      - stop_loss_pct
      - target_pct
      - timeframe
    SavedList:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        symbols:
          type: array
          items:
            type: string
            maxLength: 40
          readOnly: true
      required:
      - id
      - name
      - symbols
    ScanMatch:
      type: object
      description: An instrument that met the conditions, with its prices at the time
        of the run.
      properties:
        symbol:
          type: string
        name:
          type: string
          description: For a dynamic contract, the name of the contract that it resolved
            to.
        price_decimals:
          type: integer
        last_price:
          type: number
          format: double
        day_change_pct:
          type: number
          format: double
          nullable: true
        candle_timestamp:
          type: integer
        closes:
          type: array
          items:
            type: number
            format: double
        values:
          type: array
          items:
            type: number
            format: double
            nullable: true
          description: One for each of the run's `operands`.
        is_new:
          type: boolean
      required:
      - candle_timestamp
      - closes
      - day_change_pct
      - is_new
      - last_price
      - name
      - price_decimals
      - symbol
      - values
    ScanOperand:
      type: object
      properties:
        name:
          type: string
        is_pattern:
          type: boolean
          description: A pattern's value is above 0 where it is formed.
      required:
      - is_pattern
      - name
    ScanRun:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ran_at:
          type: string
          format: date-time
          readOnly: true
        scheduled_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null for a manual run.
        universe_name:
          type: string
          readOnly: true
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          readOnly: true
        candle_timestamp:
          type: integer
          readOnly: true
          description: The start of the latest evaluated candle, in Unix seconds.
        is_delayed:
          type: boolean
          readOnly: true
          description: The feed was stale, or a later candle should have existed.
        scanned_count:
          type: integer
          readOnly: true
        skipped_count:
          type: integer
          readOnly: true
        match_count:
          type: integer
          readOnly: true
        new_match_count:
          type: integer
          readOnly: true
        scanner_id:
          type: string
          format: uuid
          readOnly: true
        conditions:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
        operands:
          type: array
          items:
            $ref: '#/components/schemas/ScanOperand'
          readOnly: true
        matches:
          type: array
          items:
            $ref: '#/components/schemas/ScanMatch'
          readOnly: true
        skipped:
          type: array
          items:
            $ref: '#/components/schemas/SkippedGroup'
          readOnly: true
      required:
      - candle_timestamp
      - conditions
      - description
      - id
      - is_delayed
      - match_count
      - matches
      - new_match_count
      - operands
      - ran_at
      - scanned_count
      - scanner_id
      - scheduled_at
      - skipped
      - skipped_count
      - timeframe
      - universe_name
    ScanRunSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        ran_at:
          type: string
          format: date-time
          readOnly: true
        scheduled_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: Null for a manual run.
        universe_name:
          type: string
          readOnly: true
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          readOnly: true
        candle_timestamp:
          type: integer
          readOnly: true
          description: The start of the latest evaluated candle, in Unix seconds.
        is_delayed:
          type: boolean
          readOnly: true
          description: The feed was stale, or a later candle should have existed.
        scanned_count:
          type: integer
          readOnly: true
        skipped_count:
          type: integer
          readOnly: true
        match_count:
          type: integer
          readOnly: true
        new_match_count:
          type: integer
          readOnly: true
      required:
      - candle_timestamp
      - id
      - is_delayed
      - match_count
      - new_match_count
      - ran_at
      - scanned_count
      - scheduled_at
      - skipped_count
      - timeframe
      - universe_name
    Scanner:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        universe:
          allOf:
          - $ref: '#/components/schemas/Universe'
          readOnly: true
        universe_name:
          type: string
          readOnly: true
        conditions:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          readOnly: true
        state:
          enum:
          - idle
          - live
          type: string
          readOnly: true
        live_interval_min:
          enum:
          - 5
          - 15
          - 30
          - 60
          - null
          type: integer
          readOnly: true
          nullable: true
        notifies_only_new:
          type: boolean
          readOnly: true
          description: A live run without a new match sends nothing.
        next_run_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        last_run:
          allOf:
          - $ref: '#/components/schemas/LastScanRun'
          readOnly: true
          nullable: true
      required:
      - conditions
      - description
      - id
      - last_run
      - live_interval_min
      - name
      - next_run_at
      - notifies_only_new
      - state
      - timeframe
      - universe
      - universe_name
    ScannerTemplate:
      type: object
      description: A ready-made scan.
      properties:
        id:
          type: string
          pattern: ^[-a-zA-Z0-9_]+$
        category:
          type: string
        name:
          type: string
        summary:
          type: string
        conditions:
          $ref: '#/components/schemas/ConditionGroup'
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
      required:
      - category
      - conditions
      - id
      - name
      - summary
      - timeframe
    ScannerUpdatedMessage:
      type: object
      description: A scanner was created, changed, run or deleted.
      properties:
        type:
          enum:
          - scanner_updated
          type: string
        scanner_id:
          type: string
          format: uuid
      required:
      - scanner_id
      - type
    ServerMessage:
      oneOf:
      - $ref: '#/components/schemas/AuthenticatedMessage'
      - $ref: '#/components/schemas/BacktestProgressMessage'
      - $ref: '#/components/schemas/DeploymentUpdatedMessage'
      - $ref: '#/components/schemas/NotificationsMessage'
      - $ref: '#/components/schemas/OrderUpdatedMessage'
      - $ref: '#/components/schemas/PongMessage'
      - $ref: '#/components/schemas/QuotesMessage'
      - $ref: '#/components/schemas/ScannerUpdatedMessage'
    Session:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
        user:
          $ref: '#/components/schemas/User'
        is_new_user:
          type: boolean
          description: True if this sign-in created the account.
      required:
      - access_token
      - is_new_user
      - refresh_token
      - user
    Signal:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        deployment_id:
          type: string
          format: uuid
          readOnly: true
        bot_id:
          type: integer
          readOnly: true
        strategy_name:
          type: string
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        product:
          enum:
          - intraday
          - overnight
          type: string
        is_paper:
          type: boolean
        symbol:
          type: string
        instrument:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          readOnly: true
        kind:
          enum:
          - entry
          - exit
          type: string
          readOnly: true
        reason:
          enum:
          - entry_condition
          - exit_condition
          - stop_loss
          - trailing_stop
          - target
          - square_off
          - contract_roll
          - contract_expiry
          type: string
          readOnly: true
        reason_label:
          type: string
        side:
          enum:
          - buy
          - sell
          type: string
          readOnly: true
        price:
          type: number
          format: double
          readOnly: true
        quantity:
          type: integer
          readOnly: true
        candle_timestamp:
          type: integer
          readOnly: true
          description: The start of the candle, in Unix seconds.
        triggered_at:
          type: string
          format: date-time
          readOnly: true
        expires_at:
          type: string
          format: date-time
          nullable: true
          description: The end of an entry alert's execution window. An exit alert
            lasts while its position is open.
          readOnly: true
        status:
          enum:
          - actionable
          - order_working
          - filled
          - expired
          - position_closed
          type: string
        acted:
          type: boolean
          readOnly: true
      required:
      - acted
      - bot_id
      - candle_timestamp
      - deployment_id
      - expires_at
      - id
      - instrument
      - is_paper
      - kind
      - price
      - product
      - quantity
      - reason
      - reason_label
      - side
      - status
      - strategy_name
      - symbol
      - timeframe
      - triggered_at
    SignalDetail:
      type: object
      properties:
        signal:
          $ref: '#/components/schemas/Signal'
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/ConditionResult'
        order:
          allOf:
          - $ref: '#/components/schemas/Order'
          nullable: true
          description: The latest order, or the paper fill.
        position:
          allOf:
          - $ref: '#/components/schemas/DeploymentPosition'
          nullable: true
        stop_price:
          type: number
          format: double
          description: The position's, or the one that a fill at the signal price
            gives.
        target_price:
          type: number
          format: double
        operands:
          type: array
          items:
            $ref: '#/components/schemas/Operand'
          description: The strategy's indicators, for the chart.
      required:
      - conditions
      - operands
      - order
      - position
      - signal
      - stop_price
      - target_price
    SkippedGroup:
      type: object
      properties:
        reason:
          enum:
          - not_listed
          - no_contract
          - no_candles
          - no_latest_candle
          - insufficient_history
          type: string
        message:
          type: string
        symbols:
          type: array
          items:
            type: string
      required:
      - message
      - reason
      - symbols
    SourceOperand:
      type: object
      description: An operand that is the input series of another.
      properties:
        key:
          type: string
          description: An indicator's key in `GET /indicators`.
        params:
          type: object
          additionalProperties:
            type: number
            format: double
        output:
          type: string
        offset:
          type: integer
          maximum: 500
          minimum: 0
        scale_factor:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
      required:
      - key
    SourceOperandRequest:
      type: object
      description: An operand that is the input series of another.
      properties:
        key:
          type: string
          minLength: 1
          description: An indicator's key in `GET /indicators`.
        params:
          type: object
          additionalProperties:
            type: number
            format: double
        output:
          type: string
          minLength: 1
        offset:
          type: integer
          maximum: 500
          minimum: 0
        scale_factor:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
      required:
      - key
    SquareOffPreview:
      type: object
      properties:
        exchange:
          enum:
          - NSE
          - CDS
          - MCX
          type: string
        time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - exchange
      - time
    StartedLogin:
      type: object
      properties:
        page:
          $ref: '#/components/schemas/HostedPage'
        code_parameter:
          type: string
          description: The query parameter of the redirect that contains the code.
        state:
          type: string
          description: Single-use. The redirect must return it unchanged.
        verifier:
          type: string
          description: Stays in the app, and proves that this client started the login.
      required:
      - code_parameter
      - page
      - state
      - verifier
    StopLossInputRequest:
      type: object
      properties:
        idempotency_key:
          type: string
          minLength: 8
          maxLength: 64
          pattern: ^[A-Za-z0-9_-]+$
      required:
      - idempotency_key
    Strategy:
      type: object
      description: A user's strategy.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
        mode:
          enum:
          - basic
          - advanced
          type: string
          readOnly: true
        instruments:
          type: array
          items:
            type: string
            maxLength: 40
          readOnly: true
        side:
          enum:
          - buy
          - sell
          type: string
          readOnly: true
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          readOnly: true
        holding_mode:
          enum:
          - intraday
          - overnight
          type: string
          readOnly: true
        entry:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        exit:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        stop_loss_pct:
          type: number
          format: double
          readOnly: true
        target_pct:
          type: number
          format: double
          readOnly: true
        trailing_stop_pct:
          type: number
          format: double
          readOnly: true
          nullable: true
        sizing:
          enum:
          - fixed_qty
          - capital_pct
          - risk_pct
          type: string
          readOnly: true
        sizing_value:
          type: number
          format: double
          readOnly: true
          nullable: true
        quantity:
          type: integer
          readOnly: true
          nullable: true
        capital:
          type: number
          format: double
          readOnly: true
        max_trades_per_day:
          type: integer
          readOnly: true
          nullable: true
        entry_start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        entry_end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        square_off_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        entry_description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
        exit_description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
        source_template_id:
          type: string
          readOnly: true
          nullable: true
        is_draft:
          type: boolean
          readOnly: true
        updated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - capital
      - entry
      - entry_description
      - entry_end_time
      - entry_start_time
      - exit
      - exit_description
      - holding_mode
      - id
      - instruments
      - is_draft
      - max_trades_per_day
      - mode
      - name
      - quantity
      - side
      - sizing
      - sizing_value
      - source_template_id
      - square_off_time
      - stop_loss_pct
      - target_pct
      - timeframe
      - trailing_stop_pct
      - updated_at
    StrategyPreview:
      type: object
      properties:
        quantities:
          type: array
          items:
            $ref: '#/components/schemas/QuantityPreview'
        zero_quantity_warning:
          type: string
          nullable: true
        square_offs:
          type: array
          items:
            $ref: '#/components/schemas/SquareOffPreview'
          description: Empty for an overnight strategy.
      required:
      - quantities
      - square_offs
      - zero_quantity_warning
    StrategyTemplate:
      type: object
      description: A library strategy with its explanation.
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          readOnly: true
        mode:
          enum:
          - basic
          - advanced
          type: string
          readOnly: true
        instruments:
          type: array
          items:
            type: string
            maxLength: 40
          readOnly: true
        side:
          enum:
          - buy
          - sell
          type: string
          readOnly: true
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          readOnly: true
        holding_mode:
          enum:
          - intraday
          - overnight
          type: string
          readOnly: true
        entry:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        exit:
          allOf:
          - $ref: '#/components/schemas/ConditionGroup'
          readOnly: true
        stop_loss_pct:
          type: number
          format: double
          readOnly: true
        target_pct:
          type: number
          format: double
          readOnly: true
        trailing_stop_pct:
          type: number
          format: double
          readOnly: true
          nullable: true
        sizing:
          enum:
          - fixed_qty
          - capital_pct
          - risk_pct
          type: string
          readOnly: true
        sizing_value:
          type: number
          format: double
          readOnly: true
          nullable: true
        quantity:
          type: integer
          readOnly: true
          nullable: true
        capital:
          type: number
          format: double
          readOnly: true
        max_trades_per_day:
          type: integer
          readOnly: true
          nullable: true
        entry_start_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        entry_end_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        square_off_time:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
          readOnly: true
          nullable: true
        entry_description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
        exit_description:
          allOf:
          - $ref: '#/components/schemas/GroupDescription'
          readOnly: true
        summary:
          type: string
          readOnly: true
        how_it_works:
          type: string
          readOnly: true
        when_it_fails:
          type: string
          readOnly: true
      required:
      - capital
      - entry
      - entry_description
      - entry_end_time
      - entry_start_time
      - exit
      - exit_description
      - holding_mode
      - how_it_works
      - id
      - instruments
      - max_trades_per_day
      - mode
      - name
      - quantity
      - side
      - sizing
      - sizing_value
      - square_off_time
      - stop_loss_pct
      - summary
      - target_pct
      - timeframe
      - trailing_stop_pct
      - when_it_fails
    SubscribeQuotesMessage:
      type: object
      description: Replaces the connection's symbols. Unknown symbols are ignored.
      properties:
        type:
          enum:
          - subscribe_quotes
          type: string
        symbols:
          type: array
          items:
            type: string
            maxLength: 40
          maxItems: 200
      required:
      - symbols
      - type
    TechnicalSummary:
      type: object
      properties:
        rating:
          enum:
          - strong_sell
          - sell
          - neutral
          - buy
          - strong_buy
          - null
          type: string
          nullable: true
        score:
          type: number
          format: double
          maximum: 1
          minimum: -1
          nullable: true
        oscillators:
          $ref: '#/components/schemas/GroupRating'
        moving_averages:
          $ref: '#/components/schemas/GroupRating'
      required:
      - moving_averages
      - oscillators
      - rating
      - score
    Technicals:
      type: object
      properties:
        instrument:
          $ref: '#/components/schemas/Instrument'
        contract:
          allOf:
          - $ref: '#/components/schemas/Instrument'
          description: What a dynamic contract resolves to; otherwise the instrument
            itself.
        quote:
          allOf:
          - $ref: '#/components/schemas/Quote'
          nullable: true
        as_of:
          type: number
          format: double
          description: The server's time, in Unix seconds.
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        candle_timestamp:
          type: integer
          nullable: true
          description: The start of the candle that was rated.
        summary:
          $ref: '#/components/schemas/TechnicalSummary'
        timeframes:
          type: array
          items:
            $ref: '#/components/schemas/TimeframeRating'
      required:
      - as_of
      - candle_timestamp
      - contract
      - instrument
      - quote
      - summary
      - timeframe
      - timeframes
    TemplateCategory:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          readOnly: true
        description:
          type: string
          readOnly: true
        templates:
          type: array
          items:
            $ref: '#/components/schemas/TemplateSummary'
          readOnly: true
      required:
      - description
      - id
      - name
      - templates
    TemplateSummary:
      type: object
      properties:
        id:
          type: string
          readOnly: true
          pattern: ^[-a-zA-Z0-9_]+$
        name:
          type: string
          readOnly: true
        summary:
          type: string
          readOnly: true
        side:
          enum:
          - buy
          - sell
          type: string
          readOnly: true
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
          readOnly: true
        holding_mode:
          enum:
          - intraday
          - overnight
          type: string
          readOnly: true
      required:
      - holding_mode
      - id
      - name
      - side
      - summary
      - timeframe
    TimeframeOption:
      type: object
      properties:
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        operand_timeframes:
          type: array
          items:
            enum:
            - 1m
            - 3m
            - 5m
            - 10m
            - 15m
            - 30m
            - 1h
            - 1D
            type: string
      required:
      - operand_timeframes
      - timeframe
    TimeframeRating:
      type: object
      properties:
        timeframe:
          enum:
          - 1m
          - 3m
          - 5m
          - 10m
          - 15m
          - 30m
          - 1h
          - 1D
          type: string
        rating:
          enum:
          - strong_sell
          - sell
          - neutral
          - buy
          - strong_buy
          - null
          type: string
          nullable: true
      required:
      - rating
      - timeframe
    TradeMetrics:
      type: object
      properties:
        pnl:
          type: number
          format: double
          description: Net of charges and slippage.
        gross_pnl:
          type: number
          format: double
        charges:
          type: number
          format: double
        slippage:
          type: number
          format: double
        trade_count:
          type: integer
        win_rate_pct:
          type: number
          format: double
          nullable: true
        max_gain:
          type: number
          format: double
          nullable: true
        max_loss:
          type: number
          format: double
          nullable: true
        average_win:
          type: number
          format: double
          nullable: true
        average_loss:
          type: number
          format: double
          nullable: true
        profit_factor:
          type: number
          format: double
          nullable: true
        longest_winning_streak:
          type: integer
        longest_losing_streak:
          type: integer
        has_too_few_trades:
          type: boolean
          readOnly: true
      required:
      - average_loss
      - average_win
      - charges
      - gross_pnl
      - has_too_few_trades
      - longest_losing_streak
      - longest_winning_streak
      - max_gain
      - max_loss
      - pnl
      - profit_factor
      - slippage
      - trade_count
      - win_rate_pct
    TradeReport:
      type: object
      properties:
        backtest:
          $ref: '#/components/schemas/Backtest'
        symbol:
          type: string
          description: For a dynamic contract, the contract that was traded.
        segment:
          enum:
          - equity
          - currency_fut
          - commodity_fut
          type: string
        trade:
          $ref: '#/components/schemas/BacktestTrade'
        trade_count:
          type: integer
        charges:
          $ref: '#/components/schemas/OrderCharges'
        operands:
          type: array
          items:
            $ref: '#/components/schemas/Operand'
          description: The strategy's indicators, for the chart.
      required:
      - backtest
      - charges
      - operands
      - segment
      - symbol
      - trade
      - trade_count
    Universe:
      type: object
      description: One of the options of `GET /universes`.
      properties:
        kind:
          enum:
          - sector
          - basket
          type: string
        value:
          type: string
          maxLength: 100
      required:
      - kind
      - value
    UniverseOption:
      type: object
      description: A sector or a basket that the user can scan.
      properties:
        kind:
          enum:
          - sector
          - basket
          type: string
        value:
          type: string
          maxLength: 100
        category:
          enum:
          - saved_list
          - index
          - futures
          - sector
          type: string
        name:
          type: string
        member_count:
          type: integer
      required:
      - category
      - kind
      - member_count
      - name
      - value
    UniverseRequest:
      type: object
      description: One of the options of `GET /universes`.
      properties:
        kind:
          enum:
          - sector
          - basket
          type: string
        value:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - kind
      - value
    Usage:
      type: object
      properties:
        backtests:
          $ref: '#/components/schemas/QuotaUsage'
        scans:
          $ref: '#/components/schemas/QuotaUsage'
        deployments:
          $ref: '#/components/schemas/QuotaUsage'
      required:
      - backtests
      - deployments
      - scans
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        display_name:
          type: string
          readOnly: true
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - created_at
      - display_name
      - email
      - id
    ValidityOption:
      type: object
      properties:
        validity:
          enum:
          - today
          - 7_days
          - 30_days
          type: string
        expires_at:
          type: string
          format: date-time
      required:
      - expires_at
      - validity
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
