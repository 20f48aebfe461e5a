openapi: 3.0.3
info:
  title: Niyam API
  version: 1.0.0
paths:
  /auth/email/request:
    post:
      operationId: email_request_create
      description: Email a one-time code. The response does not reveal whether the
        address has an account.
      tags:
      - email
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
      operationId: email_verify_create
      description: Sign in with an emailed code.
      tags:
      - email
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
      operationId: refresh_create
      description: Exchange the refresh token for new access and refresh tokens.
      tags:
      - refresh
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
      operationId: sign_out_create
      description: Revoke the session's tokens and close its WebSocket.
      tags:
      - sign-out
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
components:
  schemas:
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
          - bad_request
          - code_expired
          - code_incorrect
          - email_unavailable
          - not_authenticated
          - not_found
          - permission_denied
          - plan_expired
          - quota_exceeded
          - throttled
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
    ClientMessage:
      oneOf:
      - $ref: '#/components/schemas/AuthenticateMessage'
      - $ref: '#/components/schemas/PingMessage'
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
    RefreshTokenRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh_token
    ServerMessage:
      oneOf:
      - $ref: '#/components/schemas/AuthenticatedMessage'
      - $ref: '#/components/schemas/PongMessage'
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
  responses:
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ApiError'
