fail() { echo "INVALID: $1"; exit 1; }
sha256() { digest=$(openssl dgst -sha256 -r "$@"); echo "${digest%% *}"; }
expect() { case $1 in *"\"$2\":\"$(sha256 "$3")\""*) ;; *) fail "$3" ;; esac; }

printf 'Key ID: %.32s\n' "$(openssl pkey -pubin -in public-key.pem -outform DER | sha256)"
openssl dgst -sha256 -verify public-key.pem -signature seal.sig seal.json || fail seal.json
openssl dgst -sha256 -verify public-key.pem -signature report.sig report.json || fail report.json

read -r seal < seal.json || :
read -r report < report.json || :
read -r manifest < manifest.json || :
expect "$seal" manifestHash manifest.json
expect "$report" sealSha256 seal.json
expect "$report" reportSha256 report.pdf

set -- photos/*
set -f; IFS=',{}'; photo=; count=0
for field in $manifest; do
  case $field in
    '"archivePath":"'*) photo=${field#*:\"}; photo=${photo%\"} ;;
    '"sha256":"'*) if [ -n "$photo" ]; then expect "$field" sha256 "$photo"; count=$((count + 1)); fi ;;
  esac
done
[ "$count" -eq $# ] || fail photos/
echo "VALID: $seal"
