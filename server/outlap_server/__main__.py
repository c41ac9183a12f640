from outlap_server.production import main

main()
