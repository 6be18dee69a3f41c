openapi: 3.0.3
info:
  title: Plumbline API
  version: 1.0.0
  description: |
    Accounts, record sync, images and price-list import for the Plumbline app.

    **Scope.** Record and image ids are unique within an account. Every id in a path or a body is
    resolved in the account of the bearer token.

    **Writes.** The later `clientModifiedAt` wins, then the greater `deviceId`. `PUT` and `DELETE` are
    idempotent and return the winning version, which is a live record or a tombstone. Send parents
    first: products and project, then room, then the rest. Delete a product after its placements.

    **Limits.** JSON body 1 MB; image 10 MB and 25 megapixels; price list 20 MB and 50,000 rows.

    The HTML pages under `/desktop` are not part of this API.
servers:
  - url: /
security:
  - bearerToken: []

paths:
  /health:
    get:
      operationId: getHealth
      summary: Report whether this instance can reach its database
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Health'}
        default: {$ref: '#/components/responses/Error'}

  /auth/login:
    post:
      operationId: signIn
      summary: Exchange an e-mail address and password for a token
      description: >-
        Fails with `invalidCredentials` or `rateLimited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Credentials'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}

  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the bearer token
      responses:
        '204':
          description: Revoked
        default: {$ref: '#/components/responses/Error'}

  /auth/reset:
    post:
      operationId: requestPasswordReset
      summary: Mail an eight-digit code
      description: >-
        The response is the same whether or not the account exists. The code lasts 15 minutes,
        allows five attempts and replaces any earlier code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204':
          description: Accepted
        default: {$ref: '#/components/responses/Error'}

  /auth/reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set the password with a mailed code, revoke all tokens and sign in
      description: >-
        Also takes the code in a new account's welcome mail. Fails with `invalidResetCode` or
        `rateLimited`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PasswordResetConfirmation'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Session'}
        default: {$ref: '#/components/responses/Error'}

  /me:
    get:
      operationId: getUser
      summary: Read the account
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: putUserSettings
      summary: Write the settings record, whose id is the user id
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserSettings'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UserSettings'}
        default: {$ref: '#/components/responses/Error'}

  /subscription:
    get:
      operationId: getSubscription
      summary: Read the subscription
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Subscription'}
        default: {$ref: '#/components/responses/Error'}

  /sync:
    get:
      operationId: getChanges
      summary: Read one page of the records committed after a cursor
      description: >-
        Each record appears once, in its latest version, in commit order. A record can therefore
        precede its parent, also by several pages. A deleted project appears as one tombstone, which
        stands for all of its records.
      parameters:
        - $ref: '#/components/parameters/Since'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/SyncPage'}
        default: {$ref: '#/components/responses/Error'}

  /products/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putProduct
      summary: Write a product
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Product'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProductVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteProduct
      summary: Delete a product
      description: >-
        Fails with `productInUse` while a placement or tile area refers to it.
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProductVersion'}
        default: {$ref: '#/components/responses/Error'}

  /projects/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putProject
      summary: Write a project
      description: >-
        Fails with `projectDeleted` once the project is deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Project'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProjectVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteProject
      summary: Delete a project
      description: >-
        Final, whatever the stamps. Erases the project, its records and its image files.
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ProjectVersion'}
        default: {$ref: '#/components/responses/Error'}

  /rooms/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putRoom
      summary: Write a room with its walls
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Room'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoomVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteRoom
      summary: Delete a room with its walls
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoomVersion'}
        default: {$ref: '#/components/responses/Error'}

  /openings/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putOpening
      summary: Write a door or window
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Opening'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OpeningVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteOpening
      summary: Delete a door or window
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/OpeningVersion'}
        default: {$ref: '#/components/responses/Error'}

  /placements/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putPlacement
      summary: Write a placement
      description: >-
        Restores its product if that was deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Placement'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlacementVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deletePlacement
      summary: Delete a placement
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PlacementVersion'}
        default: {$ref: '#/components/responses/Error'}

  /tile-areas/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putTileArea
      summary: Write a tile area
      description: >-
        Restores its product if that was deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/TileArea'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TileAreaVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteTileArea
      summary: Delete a tile area
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/TileAreaVersion'}
        default: {$ref: '#/components/responses/Error'}

  /quotes/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    put:
      operationId: putQuote
      summary: Write a quote
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/Quote'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QuoteVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteQuote
      summary: Delete a quote
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/QuoteVersion'}
        default: {$ref: '#/components/responses/Error'}

  /images/{id}:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    get:
      operationId: getImageFile
      summary: Download the file of a render image or texture
      description: >-
        Fails with `notFound` until the file is uploaded.
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Error'}
    put:
      operationId: putRenderImage
      summary: Write a render image record
      description: >-
        Upload the file first, so that other devices can download it as soon as they receive the
        record.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RenderImage'}
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RenderImageVersion'}
        default: {$ref: '#/components/responses/Error'}
    delete:
      operationId: deleteRenderImage
      summary: Delete a render image record
      description: >-
        Final, whatever the stamps. Erases the file; a later `PUT` returns the tombstone.
      parameters:
        - $ref: '#/components/parameters/ClientModifiedAt'
        - $ref: '#/components/parameters/DeviceId'
      responses:
        '200':
          description: The winning version
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RenderImageVersion'}
        default: {$ref: '#/components/responses/Error'}

  /projects/{id}/images:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: uploadRenderImage
      summary: Upload the file of a render image
      description: >-
        Idempotent; the first file stored under `imageId` stays. The image is re-encoded without
        metadata, at most 4096 pixels on its longer side. The project must exist.
      parameters:
        - $ref: '#/components/parameters/ImageId'
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImageFile'}
        default: {$ref: '#/components/responses/Error'}

  /products/{id}/texture:
    parameters:
      - $ref: '#/components/parameters/RecordId'
    post:
      operationId: uploadTexture
      summary: Upload the file of a product photo
      description: >-
        As for a render image, at most 1024 pixels on its longer side. The product must exist. Its
        `textureUrl` is written by `PUT /products/{id}`, before or after the upload.
      parameters:
        - $ref: '#/components/parameters/ImageId'
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: {type: string, format: binary}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/ImageFile'}
        default: {$ref: '#/components/responses/Error'}

  /price-lists:
    post:
      operationId: uploadPriceList
      summary: Upload a CSV or XLSX file for preview and import
      description: >-
        The file is kept for 24 hours. An account keeps its three latest uploads.
      requestBody:
        description: An empty body fails with `priceListEmpty`.
        content:
          application/octet-stream:
            schema: {type: string, format: binary}
      responses:
        '201':
          description: Stored
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PriceListUpload'}
        default: {$ref: '#/components/responses/Error'}

  /price-lists/preview:
    post:
      operationId: previewPriceList
      summary: Show what an import with these options would do
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PriceListRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PriceListPreview'}
        default: {$ref: '#/components/responses/Error'}

  /price-lists/import:
    post:
      operationId: importPriceList
      summary: Import in one transaction
      description: >-
        Fails with `priceListHasQuestions` while the preview has questions. Repeating an import
        changes nothing. The products reach devices through `GET /sync`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PriceListRequest'}
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PriceListCounts'}
        default: {$ref: '#/components/responses/Error'}

components:
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
      description: Expires after 60 days without use.

  parameters:
    RecordId:
      {
        name: id,
        in: path,
        required: true,
        schema: {$ref: '#/components/schemas/Id'},
      }
    ImageId:
      {
        name: imageId,
        in: query,
        required: true,
        schema: {$ref: '#/components/schemas/Id'},
      }
    ClientModifiedAt:
      {
        name: clientModifiedAt,
        in: query,
        required: true,
        schema: {$ref: '#/components/schemas/Timestamp'},
      }
    DeviceId:
      {
        name: deviceId,
        in: query,
        required: true,
        schema: {$ref: '#/components/schemas/DeviceId'},
      }
    Since:
      name: since
      in: query
      description: The `cursor` of the previous page, or 0.
      schema: {type: integer, minimum: 0, maximum: 9007199254740991, default: 0}
    Limit:
      name: limit
      in: query
      schema: {type: integer, minimum: 1, maximum: 5000, default: 2000}

  responses:
    Error:
      description: A failure; see `ErrorCode`.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/ApiError'}

  schemas:
    Id:
      type: string
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    OptionalId:
      type: string
      nullable: true
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Timestamp:
      description: Milliseconds since the Unix epoch.
      type: integer
      minimum: 0
      maximum: 9007199254740991
    DeviceId: {type: string, minLength: 1, maxLength: 64}
    Price:
      description: At most two decimals; null means that there is no price.
      type: number
      nullable: true
      minimum: 0
      maximum: 9999999.99
    Percentage: {type: number, minimum: 0, maximum: 100}
    Currency: {type: string, pattern: '^[A-Z]{3}$'}
    Category:
      type: string
      enum:
        [
          bath,
          showerTray,
          enclosure,
          basin,
          wc,
          vanity,
          furniture,
          tile,
          mirror,
          radiator,
          tap,
          showerFitting,
          accessory,
        ]
    PriceUnit: {type: string, enum: [each, m², box]}
    RecordType:
      type: string
      enum:
        [
          userSettings,
          product,
          project,
          room,
          opening,
          placement,
          tileArea,
          quote,
          renderImage,
        ]

    ErrorCode:
      description: |
        | Status | Code | Meaning |
        |---|---|---|
        | 400 | invalidRequest | The request breaks this schema or a database constraint; see `fields` |
        | 400 | invalidResetCode | The code is wrong, used, expired or out of attempts |
        | 401 | invalidCredentials | Wrong e-mail address or password |
        | 401 | unauthorized | The token is missing, revoked or expired |
        | 402 | subscriptionExpired | A write more than 72 hours after the subscription's end |
        | 403 | httpsRequired | Cleartext request to a production server |
        | 404 | notFound | No such route, image file or price-list upload |
        | 409 | clockAhead | `clientModifiedAt` is over five minutes ahead; restamp from `serverTime` and retry |
        | 409 | productInUse | See `projects` |
        | 409 | recordConflict | The record belongs to another project, or the project has another room or quote |
        | 410 | projectDeleted | The record's project was deleted |
        | 413 | payloadTooLarge | The body exceeds its limit |
        | 422 | parentNotFound | The project, room or product named in `fields` was never written |
        | 422 | invalidImage | The body is not a complete JPEG or PNG within the limits |
        | 422 | priceListEmpty | The file has no rows |
        | 422 | priceListUnsupported | The file is neither CSV nor XLSX (such as XLS, PDF or an encrypted workbook) |
        | 422 | priceListUnreadable | The file is damaged; for CSV, see `rowNumber` |
        | 422 | priceListTooLarge | Over 50,000 rows or 200 columns, or a workbook that expands beyond 100 MB |
        | 422 | priceListHasQuestions | The preview's questions are not all answered |
        | 429 | rateLimited | See `retryAfterSeconds` |
        | 500 | internalError | A fault in the server |
        | 503 | serviceUnavailable | The database is unreachable, or the import queue is full |
      type: string
      enum:
        [
          invalidRequest,
          invalidResetCode,
          invalidCredentials,
          unauthorized,
          subscriptionExpired,
          httpsRequired,
          notFound,
          clockAhead,
          productInUse,
          recordConflict,
          projectDeleted,
          payloadTooLarge,
          parentNotFound,
          invalidImage,
          priceListEmpty,
          priceListUnsupported,
          priceListUnreadable,
          priceListTooLarge,
          priceListHasQuestions,
          rateLimited,
          internalError,
          serviceUnavailable,
        ]
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message: {type: string, description: For developers and logs.}
        fields:
          description: Dotted paths of the offending properties, such as `walls.0.lengthMm`.
          type: array
          items: {type: string}
        serverTime: {$ref: '#/components/schemas/Timestamp'}
        retryAfterSeconds: {type: integer}
        rowNumber: {type: integer}
        projects:
          type: array
          items:
            type: object
            required: [id, customerName, roomName]
            properties:
              id: {$ref: '#/components/schemas/Id'}
              customerName: {type: string}
              roomName: {type: string}

    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: {type: string, enum: [ok]}
    Credentials:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email:
          {
            type: string,
            minLength: 3,
            maxLength: 254,
            description: Case and surrounding spaces are ignored.,
          }
        password: {type: string, minLength: 1, maxLength: 128}
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email:
          {
            type: string,
            minLength: 3,
            maxLength: 254,
            description: Case and surrounding spaces are ignored.,
          }
    PasswordResetConfirmation:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email:
          {
            type: string,
            minLength: 3,
            maxLength: 254,
            description: Case and surrounding spaces are ignored.,
          }
        code:
          {
            type: string,
            maxLength: 20,
            description: Eight digits; spaces are ignored.,
          }
        password: {type: string, minLength: 10, maxLength: 128}
    User:
      type: object
      additionalProperties: false
      required: [id, email, settings]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        email: {type: string}
        settings: {$ref: '#/components/schemas/UserSettings'}
    Subscription:
      description: >-
        An account that never had a subscription is `expired`, with `expiresAt` null.
      type: object
      additionalProperties: false
      required: [status, expiresAt, serverTime]
      properties:
        status: {type: string, enum: [active, expired]}
        expiresAt: {type: string, format: date-time, nullable: true}
        serverTime: {$ref: '#/components/schemas/Timestamp'}
    Session:
      type: object
      additionalProperties: false
      required: [token, user, subscription]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
        subscription: {$ref: '#/components/schemas/Subscription'}
    ImageFile:
      type: object
      additionalProperties: false
      required: [id, url]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        url:
          {type: string, description: 'The path of the file, `/images/{id}`.'}

    ServerCommittedAt:
      description: The record's position in commit order. Present in responses, ignored in requests.
      type: integer
      nullable: true
    IsLive:
      description: Always false in a live record. Present in responses, optional in requests.
      type: boolean
      enum: [false]
    Tombstone:
      description: >-
        A deleted record. `projectId` is null for a product, a project, or a record that was never
        written.
      type: object
      additionalProperties: false
      required:
        [
          id,
          projectId,
          clientModifiedAt,
          deviceId,
          serverCommittedAt,
          isDeleted,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        projectId: {$ref: '#/components/schemas/OptionalId'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/Timestamp'}
        isDeleted: {type: boolean, enum: [true]}
    UserSettings:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          companyName,
          companyAddress,
          companyContact,
          currency,
          defaultTaxRate,
          defaultWastePct,
          quoteTerms,
          quoteValidityDays,
          units,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        companyName: {type: string, maxLength: 120}
        companyAddress: {type: string, maxLength: 500}
        companyContact: {type: string, maxLength: 300}
        currency: {$ref: '#/components/schemas/Currency'}
        defaultTaxRate: {$ref: '#/components/schemas/Percentage'}
        defaultWastePct: {$ref: '#/components/schemas/Percentage'}
        quoteTerms: {type: string, maxLength: 4000}
        quoteValidityDays: {type: integer, minimum: 1, maximum: 365}
        units: {type: string, enum: [mm]}
    Product:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          code,
          name,
          category,
          widthMm,
          depthMm,
          heightMm,
          unit,
          supplier,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        code: {type: string, maxLength: 60}
        name: {type: string, minLength: 1, maxLength: 200}
        category: {$ref: '#/components/schemas/Category'}
        shapeId: {type: string, nullable: true, maxLength: 60}
        widthMm: {type: integer, minimum: 1, maximum: 20000}
        depthMm: {type: integer, minimum: 1, maximum: 20000}
        heightMm: {type: integer, minimum: 1, maximum: 20000}
        unitPrice: {$ref: '#/components/schemas/Price'}
        costPrice: {$ref: '#/components/schemas/Price'}
        unit: {$ref: '#/components/schemas/PriceUnit'}
        tileWidthMm: {type: integer, nullable: true, minimum: 1, maximum: 20000}
        tileHeightMm:
          {type: integer, nullable: true, minimum: 1, maximum: 20000}
        tilesPerBox: {type: integer, nullable: true, minimum: 1, maximum: 10000}
        supplier: {type: string, maxLength: 120}
        colour: {type: string, nullable: true, pattern: '^#[0-9A-Fa-f]{6}$'}
        textureUrl:
          {type: string, nullable: true, pattern: '^/images/[0-9a-f-]{36}$'}
    Project:
      type: object
      additionalProperties: false
      required:
        [id, clientModifiedAt, deviceId, customerName, roomName, createdAt]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        customerName: {type: string, minLength: 1, maxLength: 120}
        siteRef: {type: string, nullable: true, maxLength: 200}
        roomName: {type: string, maxLength: 80}
        notes: {type: string, nullable: true, maxLength: 4000}
        createdAt: {type: string, format: date-time}
    Wall:
      type: object
      additionalProperties: false
      required: [id, index, lengthMm, angleDeg, source]
      properties:
        id: {type: string, minLength: 1, maxLength: 64}
        index: {type: integer, minimum: 0, maximum: 23}
        lengthMm: {type: integer, minimum: 300, maximum: 20000}
        angleDeg: {type: number, minimum: 0, maximum: 360}
        source: {type: string, enum: [manual, rangefinder]}
    PlanPoint:
      type: object
      nullable: true
      additionalProperties: false
      required: [xMm, yMm]
      properties:
        xMm: {type: integer, minimum: -500000, maximum: 500000}
        yMm: {type: integer, minimum: -500000, maximum: 500000}
    Room:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          projectId,
          shape,
          ceilingHeightMm,
          closed,
          walls,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        projectId: {$ref: '#/components/schemas/Id'}
        shape: {type: string, enum: [rectangle, L, custom]}
        ceilingHeightMm: {type: integer, minimum: 1800, maximum: 4000}
        closed: {type: boolean}
        walls:
          {
            type: array,
            minItems: 3,
            maxItems: 24,
            items: {$ref: '#/components/schemas/Wall'},
          }
        diagonalMm: {type: integer, nullable: true, minimum: 1, maximum: 40000}
        paintColour:
          {type: string, nullable: true, pattern: '^#[0-9A-Fa-f]{6}$'}
        soilPipe: {$ref: '#/components/schemas/PlanPoint'}
    Opening:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          projectId,
          roomId,
          wallId,
          type,
          offsetMm,
          widthMm,
          heightMm,
          sillMm,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        projectId: {$ref: '#/components/schemas/Id'}
        roomId: {$ref: '#/components/schemas/Id'}
        wallId: {type: string, minLength: 1, maxLength: 64}
        type: {type: string, enum: [door, window]}
        offsetMm: {type: integer, minimum: 0, maximum: 20000}
        widthMm: {type: integer, minimum: 1, maximum: 20000}
        heightMm: {type: integer, minimum: 1, maximum: 4000}
        sillMm: {type: integer, minimum: 0, maximum: 4000}
        hingeSide: {type: string, nullable: true, enum: [left, right, null]}
        swing:
          {
            type: string,
            nullable: true,
            enum: [inwards, outwards, sliding, null],
          }
    Placement:
      description: >-
        Without a product it is an obstacle, which needs all three dimensions.
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          projectId,
          roomId,
          xMm,
          yMm,
          rotation,
          mountingHeightMm,
          isMirrored,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        projectId: {$ref: '#/components/schemas/Id'}
        roomId: {$ref: '#/components/schemas/Id'}
        productId: {$ref: '#/components/schemas/OptionalId'}
        xMm: {type: integer, minimum: -500000, maximum: 500000}
        yMm: {type: integer, minimum: -500000, maximum: 500000}
        rotation: {type: integer, enum: [0, 90, 180, 270]}
        finish: {type: string, nullable: true, maxLength: 60}
        mountingHeightMm: {type: integer, minimum: 0, maximum: 20000}
        wallId: {type: string, nullable: true, maxLength: 64}
        parentPlacementId: {$ref: '#/components/schemas/OptionalId'}
        isMirrored: {type: boolean}
        widthMm: {type: integer, nullable: true, minimum: 1, maximum: 20000}
        depthMm: {type: integer, nullable: true, minimum: 1, maximum: 20000}
        heightMm: {type: integer, nullable: true, minimum: 1, maximum: 20000}
    TileArea:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          projectId,
          roomId,
          surface,
          productId,
          stackIndex,
          fromHeightMm,
          toHeightMm,
          layout,
          orientation,
          bondOffset,
          jointMm,
          wastePct,
          groutColour,
          shiftXMm,
          shiftYMm,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        projectId: {$ref: '#/components/schemas/Id'}
        roomId: {$ref: '#/components/schemas/Id'}
        surface:
          {
            type: string,
            minLength: 1,
            maxLength: 64,
            description: '`floor` or a wall id.',
          }
        productId: {$ref: '#/components/schemas/Id'}
        stackIndex: {type: integer, minimum: -1000000, maximum: 1000000}
        fromHeightMm: {type: integer, minimum: 0, maximum: 4000}
        toHeightMm: {type: integer, minimum: 0, maximum: 4000}
        fromOffsetMm:
          {type: integer, nullable: true, minimum: 0, maximum: 20000}
        toOffsetMm: {type: integer, nullable: true, minimum: 0, maximum: 20000}
        layout: {type: string, enum: [straight, brickBond, herringbone]}
        orientation: {type: string, enum: [horizontal, vertical]}
        bondOffset: {type: string, enum: [half, third]}
        jointMm: {type: number, minimum: 0, maximum: 50}
        wastePct: {type: number, minimum: 0, maximum: 10000}
        groutColour: {type: string, pattern: '^#[0-9A-Fa-f]{6}$'}
        shiftXMm: {type: number, minimum: -20000, maximum: 20000}
        shiftYMm: {type: number, minimum: -20000, maximum: 20000}
    AdditionalLineItem:
      type: object
      additionalProperties: false
      required: [id, description, quantity, unit]
      properties:
        id: {type: string, minLength: 1, maxLength: 64}
        productId: {$ref: '#/components/schemas/OptionalId'}
        description: {type: string, maxLength: 200}
        quantity: {type: number, minimum: 0, maximum: 99999}
        unit: {type: string, maxLength: 20}
        unitPrice: {$ref: '#/components/schemas/Price'}
    QuoteLine:
      type: object
      additionalProperties: false
      required: [kind, code, description, quantity, unit]
      properties:
        kind: {type: string, enum: [design, additional]}
        productId: {$ref: '#/components/schemas/OptionalId'}
        code: {type: string, maxLength: 60}
        description: {type: string, maxLength: 400}
        quantity: {type: number}
        unit: {type: string, maxLength: 20}
        unitPrice: {type: number, nullable: true}
        lineTotal: {type: number, nullable: true}
    OrderLine:
      type: object
      additionalProperties: false
      required: [code, description, quantity, unit]
      properties:
        productId: {$ref: '#/components/schemas/OptionalId'}
        code: {type: string, maxLength: 60}
        description: {type: string, maxLength: 400}
        quantity: {type: number}
        unit: {type: string, maxLength: 20}
        unitPrice: {type: number, nullable: true}
        lineTotal: {type: number, nullable: true}
        finish: {type: string, nullable: true, maxLength: 120}
        specialSize: {type: string, nullable: true, maxLength: 120}
        costPrice: {type: number, nullable: true}
        costTotal: {type: number, nullable: true}
    SupplierOrder:
      type: object
      additionalProperties: false
      required: [supplier, subtotal, lines]
      properties:
        supplier: {type: string, maxLength: 120}
        subtotal: {type: number}
        costSubtotal: {type: number, nullable: true}
        lines:
          {
            type: array,
            maxItems: 1000,
            items: {$ref: '#/components/schemas/OrderLine'},
          }
    QuoteSnapshot:
      description: >-
        The figures that the desktop pages print, exactly as the app calculated them.
      type: object
      nullable: true
      additionalProperties: false
      required:
        [
          issuedAt,
          currency,
          discountPct,
          taxRate,
          subtotal,
          discountAmount,
          taxAmount,
          total,
          terms,
          validityDays,
          lines,
          orders,
        ]
      properties:
        issuedAt:
          description: With the device's UTC offset, because its date is printed as written.
          type: string
          format: date-time
        currency: {$ref: '#/components/schemas/Currency'}
        discountPct: {$ref: '#/components/schemas/Percentage'}
        taxRate: {$ref: '#/components/schemas/Percentage'}
        subtotal: {type: number}
        discountAmount: {type: number}
        taxAmount: {type: number}
        total: {type: number}
        terms: {type: string, maxLength: 4000}
        validityDays: {type: integer, minimum: 1, maximum: 365}
        lines:
          {
            type: array,
            maxItems: 1000,
            items: {$ref: '#/components/schemas/QuoteLine'},
          }
        orders:
          {
            type: array,
            maxItems: 500,
            items: {$ref: '#/components/schemas/SupplierOrder'},
          }
    Quote:
      description: >-
        `status` holds only while `designRevisions` (record id to `clientModifiedAt`) equals the
        project's live room, openings, placements and tile areas.
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          projectId,
          status,
          discountPct,
          taxRate,
          additionalLineItems,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        projectId: {$ref: '#/components/schemas/Id'}
        status: {type: string, enum: [draft, quoted, finalised]}
        discountPct: {$ref: '#/components/schemas/Percentage'}
        taxRate: {$ref: '#/components/schemas/Percentage'}
        finalisedAt: {type: string, format: date-time, nullable: true}
        designRevisions:
          {
            type: object,
            nullable: true,
            additionalProperties: {$ref: '#/components/schemas/Timestamp'},
          }
        additionalLineItems:
          {
            type: array,
            maxItems: 200,
            items: {$ref: '#/components/schemas/AdditionalLineItem'},
          }
        snapshot: {$ref: '#/components/schemas/QuoteSnapshot'}
    RenderImage:
      type: object
      additionalProperties: false
      required:
        [
          id,
          clientModifiedAt,
          deviceId,
          projectId,
          createdAt,
          widthPx,
          heightPx,
          method,
        ]
      properties:
        id: {$ref: '#/components/schemas/Id'}
        clientModifiedAt: {$ref: '#/components/schemas/Timestamp'}
        deviceId: {$ref: '#/components/schemas/DeviceId'}
        serverCommittedAt: {$ref: '#/components/schemas/ServerCommittedAt'}
        isDeleted: {$ref: '#/components/schemas/IsLive'}
        projectId: {$ref: '#/components/schemas/Id'}
        createdAt: {type: string, format: date-time}
        widthPx: {type: integer, minimum: 1, maximum: 16384}
        heightPx: {type: integer, minimum: 1, maximum: 16384}
        approvedAt: {type: string, format: date-time, nullable: true}
        method: {type: string, enum: [pathTraced, liveCapture]}

    ProductVersion:
      oneOf:
        - $ref: '#/components/schemas/Product'
        - $ref: '#/components/schemas/Tombstone'
    ProjectVersion:
      oneOf:
        - $ref: '#/components/schemas/Project'
        - $ref: '#/components/schemas/Tombstone'
    RoomVersion:
      oneOf:
        - $ref: '#/components/schemas/Room'
        - $ref: '#/components/schemas/Tombstone'
    OpeningVersion:
      oneOf:
        - $ref: '#/components/schemas/Opening'
        - $ref: '#/components/schemas/Tombstone'
    PlacementVersion:
      oneOf:
        - $ref: '#/components/schemas/Placement'
        - $ref: '#/components/schemas/Tombstone'
    TileAreaVersion:
      oneOf:
        - $ref: '#/components/schemas/TileArea'
        - $ref: '#/components/schemas/Tombstone'
    QuoteVersion:
      oneOf:
        - $ref: '#/components/schemas/Quote'
        - $ref: '#/components/schemas/Tombstone'
    RenderImageVersion:
      oneOf:
        - $ref: '#/components/schemas/RenderImage'
        - $ref: '#/components/schemas/Tombstone'
    SyncChange:
      type: object
      additionalProperties: false
      required: [type, record]
      properties:
        type: {$ref: '#/components/schemas/RecordType'}
        record:
          {
            oneOf:
              [
                {$ref: '#/components/schemas/UserSettings'},
                {$ref: '#/components/schemas/Product'},
                {$ref: '#/components/schemas/Project'},
                {$ref: '#/components/schemas/Room'},
                {$ref: '#/components/schemas/Opening'},
                {$ref: '#/components/schemas/Placement'},
                {$ref: '#/components/schemas/TileArea'},
                {$ref: '#/components/schemas/Quote'},
                {$ref: '#/components/schemas/RenderImage'},
                {$ref: '#/components/schemas/Tombstone'},
              ],
          }
    SyncPage:
      description: >-
        `cursor` can run ahead of the time of day; `serverTime` is the server's clock.
      type: object
      additionalProperties: false
      required: [changes, cursor, hasMore, serverTime]
      properties:
        changes: {type: array, items: {$ref: '#/components/schemas/SyncChange'}}
        cursor: {$ref: '#/components/schemas/Timestamp'}
        hasMore: {type: boolean}
        serverTime: {$ref: '#/components/schemas/Timestamp'}

    PriceListUpload:
      type: object
      additionalProperties: false
      required: [uploadId]
      properties:
        uploadId: {$ref: '#/components/schemas/Id'}
    PriceListColumns:
      description: >-
        The zero-based column index of each field; null or absent when the file lacks it. `code`,
        `name` and `price` are needed to import. `size` holds several dimensions, such as `600 x
        300`.
      type: object
      additionalProperties: false
      properties:
        code: {type: integer, nullable: true, minimum: 0, maximum: 199}
        name: {type: integer, nullable: true, minimum: 0, maximum: 199}
        category: {type: integer, nullable: true, minimum: 0, maximum: 199}
        supplier: {type: integer, nullable: true, minimum: 0, maximum: 199}
        price: {type: integer, nullable: true, minimum: 0, maximum: 199}
        costPrice: {type: integer, nullable: true, minimum: 0, maximum: 199}
        unit: {type: integer, nullable: true, minimum: 0, maximum: 199}
        size: {type: integer, nullable: true, minimum: 0, maximum: 199}
        width: {type: integer, nullable: true, minimum: 0, maximum: 199}
        depth: {type: integer, nullable: true, minimum: 0, maximum: 199}
        height: {type: integer, nullable: true, minimum: 0, maximum: 199}
        tilesPerBox: {type: integer, nullable: true, minimum: 0, maximum: 199}
    PriceListOptions:
      description: >-
        An absent option is detected from the file or takes its default. The preview returns the
        options in effect, which can be changed and sent back.
      type: object
      additionalProperties: false
      properties:
        sheetName: {type: string, nullable: true, maxLength: 200}
        headerRowNumber:
          {
            type: integer,
            minimum: 0,
            maximum: 50000,
            description: One-based; 0 for a file without headings.,
          }
        columns: {$ref: '#/components/schemas/PriceListColumns'}
        supplier:
          {
            type: string,
            maxLength: 120,
            description: For rows that name no supplier.,
          }
        pricesIncludeTax: {type: boolean}
        taxRate: {$ref: '#/components/schemas/Percentage'}
        priceKind:
          {
            type: string,
            enum: [selling, cost],
            description: 'With `cost`, the price column is the cost, and `markupPct` gives the selling price.',
          }
        markupPct: {type: number, nullable: true, minimum: 0, maximum: 1000}
        decimalSeparator:
          {
            type: string,
            nullable: true,
            enum: ['.', ',', null],
            description: 'Decides prices such as 1,250.',
          }
        lengthUnit:
          {
            type: string,
            nullable: true,
            enum: [mm, cm, m, null],
            description: For dimensions that name no unit and are not evidently millimetres.,
          }
        tilePriceUnit:
          {
            type: string,
            nullable: true,
            enum: [each, m², box, null],
            description: For tile prices without a unit in their row or heading.,
          }
        categoriesByLabel:
          {
            type: object,
            maxProperties: 1000,
            additionalProperties: {$ref: '#/components/schemas/Category'},
            description: The categories of `unknownCategories` labels.,
          }
    PriceListShape:
      type: object
      additionalProperties: false
      required: [id, category, name, widthMm, depthMm, heightMm]
      properties:
        id: {type: string, minLength: 1, maxLength: 60}
        category: {$ref: '#/components/schemas/Category'}
        name: {type: string, maxLength: 200}
        widthMm: {type: integer, minimum: 1, maximum: 20000}
        depthMm: {type: integer, minimum: 1, maximum: 20000}
        heightMm: {type: integer, minimum: 1, maximum: 20000}
    PriceListRequest:
      description: >-
        `shapes` are the app's generic shapes, at least one for each category, the default first. A
        new product takes the shape of its category whose name fits best, and that shape's
        dimensions where the file has none.
      type: object
      additionalProperties: false
      required: [uploadId, shapes]
      properties:
        uploadId: {$ref: '#/components/schemas/Id'}
        options: {$ref: '#/components/schemas/PriceListOptions'}
        shapes:
          {
            type: array,
            minItems: 1,
            maxItems: 500,
            items: {$ref: '#/components/schemas/PriceListShape'},
          }
    PriceListQuestion:
      description: >-
        An option that must be set before the import.
      type: object
      additionalProperties: false
      required: [option]
      properties:
        option:
          {
            type: string,
            enum:
              [columns, markupPct, decimalSeparator, lengthUnit, tilePriceUnit],
          }
        rowNumber: {type: integer}
        value:
          {type: string, description: The first cell that needs the answer.}
        missingFields:
          {type: array, items: {type: string, enum: [code, name, price]}}
    PriceListRow:
      description: >-
        A product as it would be stored. Prices exclude tax.
      type: object
      additionalProperties: false
      required:
        [
          rowNumber,
          code,
          name,
          category,
          supplier,
          shapeId,
          widthMm,
          depthMm,
          heightMm,
          tilesPerBox,
          unit,
          unitPrice,
          costPrice,
          previousUnitPrice,
          notes,
        ]
      properties:
        rowNumber: {type: integer}
        code: {type: string}
        name: {type: string}
        category: {$ref: '#/components/schemas/Category'}
        supplier: {type: string}
        shapeId: {type: string, nullable: true}
        widthMm: {type: integer}
        depthMm: {type: integer}
        heightMm: {type: integer}
        tilesPerBox: {type: integer, nullable: true}
        unit: {$ref: '#/components/schemas/PriceUnit'}
        unitPrice: {$ref: '#/components/schemas/Price'}
        costPrice: {$ref: '#/components/schemas/Price'}
        previousUnitPrice: {$ref: '#/components/schemas/Price'}
        notes:
          {type: array, items: {$ref: '#/components/schemas/PriceListNote'}}
    PriceListNote:
      description: |
        - `noPrice`: the row has no price, or one such as POA; the product is added without one.
        - `priceKept`: likewise, and the existing product keeps its price.
        - `defaultSize`: at least one dimension comes from the generic shape.
        - `defaultCategory`: nothing names the category, so the product is an accessory.
        - `boxPrice`: a price per m² or per tile was converted to a price per box.
      type: string
      enum: [noPrice, priceKept, defaultSize, defaultCategory, boxPrice]
    PriceListSkipReason:
      description: |
        - `missingCode`, `missingName`: the cell is empty.
        - `damagedCode`: a spreadsheet turned the code into a number such as 5.01E+12.
        - `textTooLong`: the code, name or supplier exceeds its limit.
        - `invalidPrice`, `invalidSize`, `invalidUnit`, `invalidTilesPerBox`: `value` is unreadable or out of range.
        - `extraCells`: the row has more cells than the headings, as after an unquoted separator.
        - `conflictingRows`: the rows in `rowNumbers` give one code different prices; all are skipped.
        - `repeatedRow`: an earlier row in `rowNumbers` has the same code and price, and is imported.
        - `needsAnswer`: the row waits for the answer to a question.
      type: string
      enum:
        [
          missingCode,
          missingName,
          damagedCode,
          textTooLong,
          invalidPrice,
          invalidSize,
          invalidUnit,
          invalidTilesPerBox,
          extraCells,
          conflictingRows,
          repeatedRow,
          needsAnswer,
        ]
    PriceListSkippedRow:
      type: object
      additionalProperties: false
      required: [rowNumber, code, name, reason]
      properties:
        rowNumber: {type: integer}
        code: {type: string}
        name: {type: string}
        reason: {$ref: '#/components/schemas/PriceListSkipReason'}
        value: {type: string}
        rowNumbers: {type: array, items: {type: integer}}
    PriceListCounts:
      type: object
      additionalProperties: false
      required: [added, updated, unchanged, skipped]
      properties:
        added: {type: integer}
        updated: {type: integer}
        unchanged: {type: integer}
        skipped: {type: integer}
    PriceListColumn:
      type: object
      additionalProperties: false
      required: [index, heading, samples]
      properties:
        index: {type: integer}
        heading: {type: string}
        samples: {type: array, items: {type: string}}
    PriceListUnknownCategory:
      type: object
      additionalProperties: false
      required: [label, rowCount]
      properties:
        label: {type: string}
        rowCount: {type: integer}
    PriceListPreview:
      description: >-
        `added`, `updated` and `skipped` hold their first 500 rows; `counts` covers the whole file.
      type: object
      additionalProperties: false
      required:
        [
          sheetNames,
          fileColumns,
          fileCurrency,
          options,
          questions,
          unknownCategories,
          counts,
          noteCounts,
          added,
          updated,
          skipped,
        ]
      properties:
        sheetNames:
          {type: array, items: {type: string}, description: Empty for CSV.}
        fileColumns:
          {type: array, items: {$ref: '#/components/schemas/PriceListColumn'}}
        fileCurrency:
          {
            type: string,
            nullable: true,
            description: The ISO 4217 code that the file shows. Prices are never converted.,
          }
        options: {$ref: '#/components/schemas/PriceListOptions'}
        questions:
          {type: array, items: {$ref: '#/components/schemas/PriceListQuestion'}}
        unknownCategories:
          {
            type: array,
            items: {$ref: '#/components/schemas/PriceListUnknownCategory'},
          }
        counts: {$ref: '#/components/schemas/PriceListCounts'}
        noteCounts:
          {
            type: object,
            additionalProperties: {type: integer},
            description: Row count by `PriceListNote`.,
          }
        added:
          {
            type: array,
            maxItems: 500,
            items: {$ref: '#/components/schemas/PriceListRow'},
          }
        updated:
          {
            type: array,
            maxItems: 500,
            items: {$ref: '#/components/schemas/PriceListRow'},
          }
        skipped:
          {
            type: array,
            maxItems: 500,
            items: {$ref: '#/components/schemas/PriceListSkippedRow'},
          }
