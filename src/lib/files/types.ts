/** What is known of a file without reading it. */
export interface FileFacts {
    name: string
    sizeBytes: number
    /** Milliseconds since 1970. */
    modifiedAt: number
}

/** The app's private folder of exports. The app makes up every name in it, and none comes from the user. */
export interface Files {
    list(): Promise<FileFacts[]>
    /** Writes a new file whole or not at all. */
    write(name: string, text: string): Promise<FileFacts>
    read(name: string): Promise<string>
    remove(name: string): Promise<void>
    /** Hands a copy to the system's share sheet under another name. */
    share(name: string, sharedName: string, mimeType: string): Promise<void>
}
